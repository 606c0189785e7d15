"""Runs inside Pyodide, because bytecode is specific to the interpreter's version."""

import sys

# Read before this script's own imports extend it.
STARTUP_PATHS = {getattr(module, "__file__", None) for module in sys.modules.values()}

import base64
import io
import py_compile
import zipfile
from pathlib import Path


def compile_entry(library, entry):
    bytecode_path = py_compile.compile(
        library.extract(entry, "/tmp"),
        dfile=entry.filename,
        doraise=True,
        # The default mode records the time, so that every build would differ.
        invalidation_mode=py_compile.PycInvalidationMode.UNCHECKED_HASH,
    )
    return Path(bytecode_path).read_bytes()


def compile_library():
    """Returns the standard library's ZIP archive in base64, with STARTUP_PATHS as bytecode."""
    library_path = next(path for path in sys.path if path.endswith(".zip"))
    buffer = io.BytesIO()
    with zipfile.ZipFile(library_path) as library, zipfile.ZipFile(buffer, "w") as output:
        for entry in library.infolist():
            if f"{library_path}/{entry.filename}" in STARTUP_PATHS:
                file_name, content = f"{entry.filename}c", compile_entry(library, entry)
            else:
                file_name, content = entry.filename, library.read(entry)
            output.writestr(zipfile.ZipInfo(file_name), content, zipfile.ZIP_DEFLATED)
    return base64.b64encode(buffer.getvalue()).decode()
