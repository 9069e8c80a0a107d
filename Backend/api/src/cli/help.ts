export const HELP = `Usage: cad-gis-field COMMAND

  serve             Run the server and the browser app.
                    Reads PORT (3000) and HOST (127.0.0.1) from the environment.`;
