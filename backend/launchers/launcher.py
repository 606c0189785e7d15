"""Runs one Python or SQL program inside the sandbox. startSandbox.ts describes the protocol."""

import linecache
import re
import sqlite3
import sys
import traceback
import types

FILE_NAME = "main.py"
LEADING_TRIVIA_PATTERN = re.compile(r"(?:\s|--[^\n]*|/\*.*?\*/)*", re.DOTALL)


def run_python(source):
    module = types.ModuleType("__main__")
    sys.modules["__main__"] = module
    linecache.cache[FILE_NAME] = (len(source), None, source.splitlines(True), FILE_NAME)
    try:
        exec(compile(source, FILE_NAME, "exec"), vars(module))
    except Exception as error:
        # tb_next omits this function's frame.
        traceback.print_exception(type(error), error, error.__traceback__.tb_next)


def split_statements(source):
    """Yields the start index and the end index of each statement."""
    start_index = 0
    for semicolon in re.finditer(";", source):
        if sqlite3.complete_statement(source[start_index : semicolon.end()]):
            yield start_index, semicolon.end()
            start_index = semicolon.end()
    yield start_index, len(source)


def print_row(values):
    print(" | ".join("NULL" if value is None else str(value) for value in values))


def run_sql(source):
    database = sqlite3.connect(":memory:", isolation_level=None)
    try:
        database.executescript(sys.stdin.read())
    except sqlite3.Error as error:
        sys.exit(f"Error in stdin: {error}")
    for start_index, end_index in split_statements(source):
        try:
            cursor = database.execute(source[start_index:end_index])
            if cursor.description:
                print_row(column[0] for column in cursor.description)
            for row in cursor:
                print_row(row)
        except (sqlite3.Error, MemoryError) as error:
            token_index = LEADING_TRIVIA_PATTERN.match(source, start_index).end()
            line = source.count("\n", 0, token_index) + 1
            sys.exit(f"Error on line {line}: {str(error) or 'out of memory'}")


def main():
    run_source = {"python": run_python, "sql": run_sql}[sys.argv.pop()]
    print(flush=True)
    byte_count = int(sys.stdin.buffer.readline())
    run_source(sys.stdin.buffer.read(byte_count).decode())


main()
