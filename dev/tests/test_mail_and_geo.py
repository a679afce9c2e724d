import asyncio
from email.message import EmailMessage

from aiosmtpd.smtp import Envelope


def test_inbox_lists_a_recipients_mail_with_its_code(client, context):
    message, envelope = EmailMessage(), Envelope()
    message["Subject"] = "Your code"
    message.set_content("Enter 123456 to sign in.")
    envelope.rcpt_tos, envelope.original_content = ["Sam@example.com"], message.as_bytes()

    asyncio.run(context.mailbox.handle_DATA(None, None, envelope))

    assert client.get("/inbox/messages?to=sam@example.com").json["messages"][0]["code"] == "123456"
    assert client.get("/inbox/messages?to=dana@example.com").json["messages"] == []
    assert "Your code" in client.get("/inbox").text


def test_geocoding_needs_the_city_and_gives_strings(client):
    [place] = client.get("/nominatim/search?q=1 1st St S, Riverton, OR").json

    assert place["lat"].startswith(("43.", "44."))
    assert client.get("/nominatim/search?q=1 1st St S").json == []


def test_route_takes_longitude_first(client):
    route = client.get("/osrm/route/v1/driving/-117,44;-117,44.1").json["routes"][0]

    assert 11_000 < route["distance"] < 16_000
    assert client.get("/osrm/route/v1/driving/44,-117;44.1,-117").json["code"] == "InvalidValue"
