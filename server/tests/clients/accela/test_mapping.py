import pytest

from app.clients.accela.address_mapping import map_primary_address
from app.clients.accela.mapping import map_inspection_status, map_permit_status
from app.clients.accela.values import MAX_REASON_LENGTH, strip_markup


def build_inspection(wording, result_type=None, **fields):
    return {"status": {"value": wording, "text": wording}, "resultType": result_type, **fields}


@pytest.mark.parametrize("result_type", ["APPROVED", None])
@pytest.mark.parametrize("wording", ["Approved with Conditions", "Passed - Minor Violations"])
def test_conditional_approval_is_a_pass(wording, result_type):
    inspection = build_inspection(wording, result_type)

    assert map_inspection_status(inspection, {}) == ("completed", "pass")


@pytest.mark.parametrize("result_type", ["DENIED", None])
@pytest.mark.parametrize(
    "wording", ["Disapproved-Level 1 Fee", "Not passed", "Corrections Issued", "Failed"]
)
def test_failure_in_the_cancelled_category_is_a_fail(wording, result_type):
    inspection = build_inspection(wording, result_type, category="Insp Cancelled")

    assert map_inspection_status(inspection, {}) == ("completed", "fail")


def test_cancellation_with_denied_result_type_is_not_a_failure():
    inspection = build_inspection("Cancelled", "DENIED")

    assert map_inspection_status(inspection, {}) == ("cancelled", "none")


@pytest.mark.parametrize("wording", ["OK to Expire Permit", "NO", ""])
def test_unknown_wording_has_no_result(wording):
    inspection = build_inspection(wording, completedDate="2027-01-14 00:00:00")

    assert map_inspection_status(inspection, {}) == ("completed", "none")


def test_field_case_2_partial_approval_with_approved_result_type_is_partial():
    inspection = build_inspection("Partial Approval", "APPROVED")

    assert map_inspection_status(inspection, {}) == ("completed", "partial")


@pytest.mark.parametrize(
    ("inspection", "expected_status"),
    [
        (build_inspection("Pending"), "placeholder"),
        (build_inspection("Pending", desiredDate="2027-01-14 00:00:00"), "requested"),
        (build_inspection("SCHEDULED"), "scheduled"),
        (build_inspection("Rescheduled"), "superseded"),
        (build_inspection("Holdover", "PENDING", completedDate="2027-01-14"), "in_progress"),
    ],
)
def test_lifecycle_wordings(inspection, expected_status):
    assert map_inspection_status(inspection, {}) == (expected_status, "none")


def test_inspection_override_wins_in_any_letter_case():
    inspection = build_inspection("NO ACCESS", "DENIED")

    assert map_inspection_status(inspection, {"No Access": "cancelled"}) == ("cancelled", "none")


@pytest.mark.parametrize(
    ("raw_status", "expected_status"),
    [
        ("PERMIT ISSUED", "issued"),
        ("Permit Issued", "issued"),
        ("Inspections - In Progress", "active"),
        ("Ready to Issue", "pending"),
        ("Corrections Issued", "pending"),
        ("Inactive", "pending"),
        (None, "pending"),
        ("Intake - On Hold", "on_hold"),
        ("Intake-On Hold", "on_hold"),
        ("Revoked", "closed"),
        ("Issued - Expired", "expired"),
        ("CofO Issued", "finaled"),
        ("Closed - Finaled", "finaled"),
    ],
)
def test_permit_status_wordings(raw_status, expected_status):
    assert map_permit_status(raw_status, {}) == expected_status


def test_permit_override_wins():
    assert map_permit_status("Under Construction", {"under construction": "active"}) == "active"


@pytest.mark.parametrize(
    ("address", "expected_line"),
    [
        ({"addressLine1": "1 1ST ST S"}, "1 1st St S"),
        ({"streetAddress": "100 MAIN BLVD SB BLDG 1"}, "100 Main Blvd SB Bldg 1"),
        (
            {
                "streetStart": 100,
                "streetName": "MAIN",
                "streetSuffix": {"value": "BLVD"},
                "streetSuffixDirection": {"value": "SB"},
                "unitType": {"text": "BLDG"},
                "unitStart": "1",
            },
            "100 Main Blvd SB Bldg 1",
        ),
        ({"streetStart": 7, "streetName": "McKinley", "unitStart": "4B"}, "7 McKinley Unit 4B"),
        ({"streetAddress": "9 OAK ST APT 2", "unitStart": "2"}, "9 Oak St Apt 2"),
        ({"streetStart": 0, "addressLine1": "Luquillo, Puerto Rico"}, "Luquillo, Puerto Rico"),
        ({}, None),
    ],
)
def test_street_line_is_readable(address, expected_line):
    assert map_primary_address([address]).street_line == expected_line


def get_address_key(line):
    return map_primary_address([{"addressLine1": line, "city": "Riverton"}]).key


def test_spellings_of_one_site_have_one_key():
    assert get_address_key("12 North Elm Street, Apt. #4") == get_address_key("12 N ELM ST UNIT 4")


def test_lots_at_one_street_number_have_different_keys():
    assert get_address_key("12 Elm St Lot 4") != get_address_key("12 Elm St Lot 5")


def test_street_without_a_number_has_no_key():
    assert get_address_key("Elm St") is None


def test_primary_address_is_used_and_x_is_the_longitude():
    address = map_primary_address(
        [{"city": "Other"}, {"isPrimary": "Y", "xCoordinate": -121.5, "yCoordinate": 38.5}]
    )

    assert (address.lat, address.lng, address.city) == (38.5, -121.5, None)


@pytest.mark.parametrize(("x", "y"), [(0, 0), (6_712_345.2, 1_978_000.9), ("", None)])
def test_unusable_coordinates_are_dropped(x, y):
    address = map_primary_address([{"xCoordinate": x, "yCoordinate": y}])

    assert (address.lat, address.lng) == (None, None)


@pytest.mark.parametrize(
    ("markup", "expected_text"),
    [
        (
            "<b>Fees owed:</b><br><br>Pay the balance before booking.",
            "Fees owed: Pay the balance before booking.",
        ),
        ("Load < 5 &amp; dry<script>run()</script>", "Load < 5 & dry"),
        ("<BR>", None),
    ],
)
def test_refusal_keeps_its_words_without_markup(markup, expected_text):
    assert strip_markup(markup) == expected_text


def test_refusal_is_capped():
    assert len(strip_markup("log<BR>" * 1000)) <= MAX_REASON_LENGTH
