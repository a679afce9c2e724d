const { asSam, withExpiredLink, withOffline } = require("./steps");

function openThread(namePattern) {
  return asSam(async (app) => {
    await app.openPath("/messages");
    await app.tap(namePattern);
  });
}

const openInspectorThread = openThread(/^Jo Ortiz/);

/** Runs in the page. Returns a base64 JPEG of wall framing. */
function drawFramingPhoto(studSpacing) {
  const canvas = Object.assign(document.createElement("canvas"), { width: 800, height: 600 });
  const context = canvas.getContext("2d");
  context.fillStyle = "#7C6548";
  context.fillRect(0, 0, 800, 600);
  context.fillStyle = "#E3C08C";
  for (let x = 30; x < 800; x += studSpacing) context.fillRect(x, 0, 36, 600);
  context.fillStyle = "#D2AA70";
  [0, 280, 564].forEach((y) => context.fillRect(0, y, 800, 36));
  return canvas.toDataURL("image/jpeg").split(",")[1];
}

async function attachPhotos(app) {
  const files = await Promise.all(
    [130, 210].map(async (studSpacing) => ({
      name: `framing-${studSpacing}.jpg`,
      mimeType: "image/jpeg",
      buffer: Buffer.from(await app.page.evaluate(drawFramingPhoto, studSpacing), "base64"),
    })),
  );
  await app.tap("Add photos");
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.tap("Photo library"),
  ]);
  await fileChooser.setFiles(files);
  await app.getControl("Remove photo 2").waitFor();
}

async function sendMessage(app, body) {
  await app.fill("Message", body);
  await app.tap("Send");
}

async function sendPhotos(app) {
  const inspections = [{ type: "Framing", state: "scheduled", dayOffset: 1, window: "am" }];
  await app.signInAsNewContractor({
    records: [{ agencyId: "riverton", address: "73 Hawthorne St", inspections }],
  });
  await app.openInspection({ type: "Framing" });
  await app.tap("Message inspector");
  await attachPhotos(app);
  await sendMessage(app, "Blocking is in on both sides.");
  await app.waitForText("· Sent");
}

module.exports = {
  "messages-no-match": asSam(async (app) => {
    await app.openPath("/messages");
    await app.fill("Search messages", "Morgan", "searchbox");
  }),
  "messages-recipient-sheet": asSam(async (app) => {
    await app.openPath("/messages");
    await app.tap("New message");
  }),

  "thread-inspector": openInspectorThread,
  "thread-contractor": openThread(/^Priya Nair/),
  "thread-empty": asSam(async (app) => {
    await app.openInspection({ type: "Rough plumbing", status: "scheduled" });
    await app.tap("Message inspector");
  }),
  "thread-link-expired": withExpiredLink(openInspectorThread),
  "thread-offline": async (app) => {
    await withOffline(openInspectorThread)(app);
    await sendMessage(app, "Blocking is in. Booking you for Wednesday.");
    await app.page.getByText("1 message will send").last().waitFor();
  },
  "thread-photo-draft": async (app) => {
    await openInspectorThread(app);
    await attachPhotos(app);
    await app.tap("Add photos");
  },
  "thread-too-long": async (app) => {
    await openInspectorThread(app);
    await app.fill("Message", "The blocking is in on both sides. ".repeat(60));
  },
  "thread-photos-and-failure": async (app) => {
    await sendPhotos(app);
    await app.failRequests(/\/messages$/, 404, "not_found");
    await sendMessage(app, "Can you come before ten?");
    await app.waitForText("Not sent");
  },
  "thread-photo-viewer": async (app) => {
    await sendPhotos(app);
    await app.tap("Open photo 1 of 2");
  },
};
