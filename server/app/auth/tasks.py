from celery import shared_task
from sqlalchemy import delete

from app.auth.codes import SEND_LIMIT_WINDOW
from app.clock import get_now
from app.extensions import db
from app.models.user import AuthSession, SignInCode
from app.transactions import commit


@shared_task
def delete_expired_credentials() -> None:
    # A code outlives its expiry for as long as it counts toward the send limit.
    is_code_expired = SignInCode.created_at <= get_now() - SEND_LIMIT_WINDOW
    db.session.execute(delete(SignInCode).where(is_code_expired))
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_now()))
    commit()
