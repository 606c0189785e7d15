"""Runs a learner's program inside Pyodide."""

import ast
import json
import linecache
import sys
import traceback
import types

FILE_NAME = "main.py"


def create_command(name, perform_command):
    def command():
        literal = perform_command(name, sys._getframe(1).f_lineno)
        if literal is None:
            raise SystemExit
        return ast.literal_eval(literal)

    command.__qualname__ = name
    return command


def print_error(error):
    """Prints a traceback of the learner's frames alone, and returns the line of the error."""
    report = traceback.TracebackException.from_exception(error)
    report.stack[:] = [frame for frame in report.stack if frame.filename == FILE_NAME]
    if isinstance(error, ModuleNotFoundError):
        # Pyodide's note explains how to download the module, which is impossible here.
        report.__notes__ = None
    sys.stderr.write("".join(report.format()))
    return report.stack[-1].lineno if report.stack else getattr(error, "lineno", None)


def execute_source(source, namespace):
    try:
        exec(compile(source, FILE_NAME, "exec"), namespace)
    except SystemExit as exit_request:
        if isinstance(exit_request.code, str):
            print(exit_request.code, file=sys.stderr)
    except EOFError:
        return {"status": "inputRequired"}
    except Exception as error:
        if isinstance(error, MemoryError):
            # The program's variables hold the memory that formatting the traceback needs.
            namespace.clear()
            traceback.clear_frames(error.__traceback__)
        sys.stdout.flush()
        error_line = print_error(error)
        return {"status": "error", "errorLine": error_line} if error_line else {"status": "error"}
    finally:
        sys.stdout.flush()
        sys.stderr.flush()
    return {"status": "success"}


def run_program(source, command_names, perform_command):
    """Returns a RunResult as JSON."""
    module = types.ModuleType("__main__")
    for name in command_names:
        setattr(module, name, create_command(name, perform_command))
    sys.modules["__main__"] = module
    linecache.cache[FILE_NAME] = (len(source), None, source.splitlines(True), FILE_NAME)
    return json.dumps(execute_source(source, vars(module)))
