"""A valid request for every route that needs a token. A new route needs a case here."""

from dataclasses import dataclass, field
from io import BytesIO
from uuid import uuid4

from tests.full_account import ADDRESS, FAILED_ITEM, MESSAGE_BODY, RETURN_URL, authorize_at_agency
from tests.inspections.permit_driver import FRIDAY, build_key_header
from tests.message_factories import encode_image

PUBLIC_ROUTES = {
    "GET /agency-links/callback",
    "GET /health",
    "GET /ready",
    "POST /auth/code",
    "POST /auth/refresh",
    "POST /auth/session",
    "POST /auth/sign-out",
}
ORIGIN = {"originLat": 45.123456, "originLng": -122.654321}


@dataclass
class RouteCase:
    route: str
    path_parameters: dict = field(default_factory=dict)
    query: dict | None = None
    body: dict | None = None
    has_photo: bool = False
    # For a user without access. None if the route names nothing of the account, and so succeeds.
    denied_status: int | None = 404

    def send_request(self, client):
        method, path_template = self.route.split()
        options = {"query_string": self.query, "headers": build_key_header()}
        if self.body is not None:
            options["json"] = self.body
        if self.has_photo:
            options["data"] = {"file": (BytesIO(encode_image()), "photo.jpg")}
        return client.open(path_template.format(**self.path_parameters), method=method, **options)


def list_inspection_cases(account):
    booking = {"inspection_id": account.booking_id}
    return [
        RouteCase(
            "GET /permits/{permit_id}/available-dates",
            {"permit_id": str(account.driver.permit_id)},
            query={"type": "Framing"},
        ),
        RouteCase("POST /inspections", body=account.driver.build_request(type="Footing")),
        RouteCase(
            "POST /inspections/{inspection_id}/reschedule",
            booking,
            body={"preferredDate": FRIDAY, "window": "pm"},
        ),
        RouteCase("POST /inspections/{inspection_id}/cancel", booking),
        RouteCase(
            "PUT /inspections/{inspection_id}/corrections",
            {"inspection_id": account.failed_inspection_id},
            body={"item": FAILED_ITEM, "isFixed": True},
        ),
        RouteCase(
            "DELETE /inspections/{inspection_id}", {"inspection_id": account.refused_request_id}
        ),
    ]


def list_message_cases(account):
    thread = {"thread_id": account.contractor_thread_id}
    attachment = {"attachment_id": account.attachment_id}
    return [
        RouteCase("GET /threads", denied_status=None),
        RouteCase(
            "POST /threads/{thread_id}/messages",
            thread,
            body={"id": str(uuid4()), "body": MESSAGE_BODY},
        ),
        RouteCase(
            "POST /threads/{thread_id}/read", thread, body={"messageIds": [account.message_id]}
        ),
        RouteCase(
            "DELETE /threads/{thread_id}/messages/{message_id}",
            {"thread_id": account.inspector_thread_id, "message_id": account.failed_message_id},
        ),
        RouteCase(
            "PUT /threads/{thread_id}/attachments/{attachment_id}",
            thread | {"attachment_id": str(uuid4())},
            has_photo=True,
        ),
        RouteCase("GET /attachments/{attachment_id}", attachment),
        RouteCase("GET /attachments/{attachment_id}/thumbnail", attachment),
    ]


def list_route_cases(account):
    """Return the cases in an order in which all succeed for account's user."""
    driver = account.driver
    return [
        RouteCase("GET /sync", denied_status=None),
        RouteCase("POST /sync/refresh", denied_status=None),
        RouteCase("GET /agencies", denied_status=None),
        RouteCase("PATCH /me", body={"phone": "555-010-0199"}, denied_status=None),
        RouteCase(
            "GET /geocode", query={"address": f"{ADDRESS}, Riverton, OR"}, denied_status=None
        ),
        RouteCase("GET /route", query={"projectId": account.project_id, **ORIGIN}),
        RouteCase(
            "PATCH /projects/{project_id}",
            {"project_id": account.project_id},
            body={"nickname": "Corner lot"},
        ),
        *list_inspection_cases(account),
        *list_message_cases(account),
        RouteCase("DELETE /agency-links/{link_id}", {"link_id": account.link_id}),
        RouteCase(
            "POST /agency-links/authorizations",
            body={"agencyId": driver.agency_id, "returnUrl": RETURN_URL},
            denied_status=None,
        ),
        RouteCase(
            "POST /agency-links",
            body=authorize_at_agency(driver.client, driver.record.logins[0]),
            denied_status=400,
        ),
        RouteCase("DELETE /me", denied_status=None),
    ]
