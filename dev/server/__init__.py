"""Entry points that run the server on the clock that its stack shares."""
