"""Entry point for a stack's Celery workers and beat."""

from server.application import create_stack_app

celery = create_stack_app().extensions["celery"]
