"""Drives one imported permit: the contractor through HTTP, staff through the fake agency."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from app.agency_writes.tasks import resume_stalled_writes
from app.extensions import db
from app.inspections.tasks import resume_failed_item_fetches
from app.models.notification import Notification
from app.models.project import Permit
from app.polling.permit_poller import poll_batch

THURSDAY = "2027-01-14"
FRIDAY = "2027-01-15"


def build_key_header(key=None):
    return {"Idempotency-Key": key or uuid4().hex}


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def list_events(inspection):
    return [entry["event"] for entry in inspection["timeline"]]


class PermitDriver:
    def __init__(self, accela_fake, record, user, client, clock, task_queue):
        self.accela_fake = accela_fake
        self.record = record
        self.user_id = user.id
        self.client = client
        self.clock = clock
        self.task_queue = task_queue
        permit = db.session.scalars(select(Permit).filter_by(external_id=record.id)).one()
        self.permit_id, self.agency_id = permit.id, permit.agency_id

    def build_request(self, **values):
        return {
            "id": str(uuid4()),
            "permitId": str(self.permit_id),
            "type": "Framing",
            "preferredDate": THURSDAY,
            "window": "am",
            "siteContactName": "Pat Kim",
            "siteContactPhone": "555-010-0142",
            "notes": "Side gate is open",
        } | values

    def submit_request(self, key=None, client=None, **values):
        body = self.build_request(**values)
        return (client or self.client).post(
            "/inspections", json=body, headers=build_key_header(key)
        )

    def book_inspection(self, **values):
        """Submit a request, let the agency confirm it, and return its id."""
        inspection_id = self.submit_request(**values).json["id"]
        self.poll_agency()
        return inspection_id

    def reschedule_inspection(self, inspection_id, key=None, **values):
        return self.client.post(
            f"/inspections/{inspection_id}/reschedule",
            json={"preferredDate": FRIDAY, "window": "pm"} | values,
            headers=build_key_header(key),
        )

    def cancel_inspection(self, inspection_id, key=None):
        return self.client.post(
            f"/inspections/{inspection_id}/cancel", headers=build_key_header(key)
        )

    def list_inspections(self, client=None):
        return (client or self.client).get("/sync").json["changes"].get("inspections", [])

    def get_inspection(self, inspection_id):
        return next(item for item in self.list_inspections() if item["id"] == inspection_id)

    def list_notifications(self, kind):
        statement = select(Notification).filter_by(user_id=self.user_id, kind=kind)
        return db.session.scalars(statement).all()

    def list_agency_bookings(self):
        """Return (type, date) of each inspection that is open at the agency."""
        return [
            (item.type, item.day.isoformat())
            for item in self.record.inspections
            if item.state in ("requested", "scheduled")
        ]

    def change_at_agency(self, **values):
        """Change the record's newest inspection as staff, then poll."""
        self.accela_fake.change_inspection(self.record, self.record.inspections[-1], **values)
        self.poll_agency()

    def add_at_agency(self, **values):
        return self.accela_fake.add_inspection(self.record, **{"type": "Framing"} | values)

    def poll_agency(self):
        poll_batch(self.agency_id, [self.permit_id])
        self.task_queue.run_all()

    def advance_clock(self, **duration):
        """The link's refresh token stays valid, as beat keeps it in production."""
        self.clock.advance(**duration)
        self.accela_fake.context.state.extend_refresh_tokens(timedelta(**duration))

    def run_beat_after(self, **duration):
        self.advance_clock(**duration)
        resume_stalled_writes()
        resume_failed_item_fetches()
        self.task_queue.run_all()
