.PHONY: up build test e2e format clean

up:
	npm start

build:
	npm run build

test:
	npm test

# make e2e NAME=drawings
e2e:
	npm run e2e -- $(NAME)

format:
	npm run format

clean:
	rm -rf dist test-results
