"""Entry point for Celery workers and Celery beat."""

from app.factory import create_app

celery = create_app().extensions["celery"]
