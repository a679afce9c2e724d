const testLogins = require("../testLogins.json");
const { seedConversations } = require("./seedConversations");

async function seedLogin(stack, login) {
  const session = await stack.signIn(login);
  const links = await session.listEntities("agencyLinks");
  for (const agencyId of login.linkedAgencyIds) {
    if (!links.some((link) => link.agencyId === agencyId && link.status === "active")) {
      await session.linkAgency(agencyId, { login: login.email, password: login.agencyPassword });
    }
  }
  return session;
}

/** Signs up each test login that has agencies, and links those that are not linked and active. */
async function seedTestLogins(stack) {
  const logins = testLogins.filter((login) => login.linkedAgencyIds.length > 0);
  const sessions = await Promise.all(logins.map((login) => seedLogin(stack, login)));
  const getSession = (email) => sessions.find(({ user }) => user.authSubject === email);
  await seedConversations(
    stack.control,
    getSession("sam@example.com"),
    getSession("priya@example.com"),
  );
  await Promise.all(sessions.map((session) => session.signOut()));
}

module.exports = { seedTestLogins };
