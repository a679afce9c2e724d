from datetime import timedelta

import pytest

from app.clients.accela import Listing
from app.clients.accela.record_mapping import map_hold
from app.projects.permit_updates import update_holds
from tests.factories import create_permit


@pytest.mark.parametrize(
    ("key", "day_offset", "expected_count"),
    [
        ("expirationDate", -1, 0),
        ("expirationDate", 0, 1),
        ("effectiveDate", 0, 1),
        ("effectiveDate", 1, 0),
    ],
)
def test_hold_applies_from_its_effective_date_to_its_expiration_date(
    user, clock, key, day_offset, expected_count
):
    permit = create_permit(user)
    day = clock.now.astimezone(permit.agency.zone).date() + timedelta(days=day_offset)
    hold = map_hold({"severity": {"value": "Hold"}, key: f"{day} 00:00:00"})

    update_holds(permit, Listing((hold,)))

    assert len(permit.holds) == expected_count
