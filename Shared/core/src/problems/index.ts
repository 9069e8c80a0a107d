export { defineProblems, Problem, type ProblemParams } from './problem';
