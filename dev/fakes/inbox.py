"""The mail inbox's page and JSON API."""

from flask import Blueprint, render_template, request

from fakes.accela.envelope import Json
from fakes.context import get_context

PAGE_MAIL_COUNT = 50

blueprint = Blueprint("inbox", __name__, url_prefix="/inbox")


@blueprint.get("")
def show_inbox() -> str:
    mails = get_context().mailbox.list_mails(request.args.get("to"))
    return render_template("inbox.html", mails=mails[:PAGE_MAIL_COUNT])


@blueprint.get("/messages")
def list_mails() -> Json:
    mails = get_context().mailbox.list_mails(request.args.get("to"))
    return {"messages": [mail.to_json() for mail in mails]}
