"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the process count."""

import gc

# Each connected phone holds a WebSocket, which needs a cooperative worker.
worker_class = "gevent"
worker_connections = 5000
# Longer than the idle timeout of common load balancers, so that they close connections first.
keepalive = 75
# The kernel then spreads connections evenly. On a shared socket, one process accepts most of them
# and keeps them, since they are long-lived.
reuse_port = True

# gunicorn's own messages, as JSON. app.logs cannot be imported before gevent has patched a worker.
logconfig_dict = {
    "formatters": {
        "generic": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": "%(levelname)s %(name)s %(message)s",
            "timestamp": True,
        }
    },
    "root": {"level": "INFO", "handlers": ["error_console"]},
    # The access log would hold query strings. The application logs each request itself.
    "loggers": {"gunicorn.error": {"propagate": True}, "gunicorn.access": {"level": "WARNING"}},
}


def post_worker_init(worker: object) -> None:
    """Exclude the loaded modules from garbage collections, each of which blocks all requests."""
    gc.collect()
    gc.freeze()
