@rem npm scripts start the server with "exec", so that signals reach it and not the shell.
@rem This is that word for Windows.
@%*
