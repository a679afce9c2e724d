"""Serves the fakes: python -m fakes --port N --smtp-port N --clock-file PATH."""

import logging
import os
from argparse import ArgumentParser
from pathlib import Path

from aiosmtpd.controller import Controller
from werkzeug.serving import make_server

from fakes.application import create_fakes_app
from fakes.clock import SharedClock
from fakes.context import FakesContext


def serve_fakes() -> None:
    parser = ArgumentParser(prog="python -m fakes")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--smtp-port", type=int, required=True)
    parser.add_argument("--clock-file", type=Path, required=True)
    parser.add_argument("--snapshot-file", type=Path, help="keeps the agencies' data over restarts")
    arguments = parser.parse_args()

    context = FakesContext(
        clock=SharedClock(arguments.clock_file),
        client_id=os.environ["ACCELA_CLIENT_ID"],
        client_secret=os.environ["ACCELA_CLIENT_SECRET"],
        snapshot_path=arguments.snapshot_file,
    )
    # Request lines would put the origins of routes in the log.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = create_fakes_app(context)
    smtp_server = Controller(
        context.mailbox, hostname="127.0.0.1", port=arguments.smtp_port, server_hostname="localhost"
    )
    smtp_server.start()
    make_server(arguments.host, arguments.port, app, threaded=True).serve_forever()


if __name__ == "__main__":
    serve_fakes()
