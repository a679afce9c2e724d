"""Creates the server with the clock in the file that CLOCK_FILE names."""

import os
from pathlib import Path

from flask import Flask

from app.factory import create_app
from fakes.clock import SharedClock


def create_stack_app() -> Flask:
    return create_app(clock=SharedClock(Path(os.environ["CLOCK_FILE"])).get_now)
