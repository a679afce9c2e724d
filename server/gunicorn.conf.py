"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the process count."""

# Each connected phone holds a WebSocket, which needs a cooperative worker.
worker_class = "gevent"
worker_connections = 5000
# Longer than the idle timeout of common load balancers, so that they close connections first.
keepalive = 75
