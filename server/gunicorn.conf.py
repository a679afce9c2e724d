"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the process count."""

# Each connected phone holds a WebSocket, which needs a cooperative worker.
worker_class = "gevent"
worker_connections = 5000
# Longer than the idle timeout of common load balancers, so that they close connections first.
keepalive = 75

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
