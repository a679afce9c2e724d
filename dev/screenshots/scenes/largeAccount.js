module.exports = {
  "projects-500": async (app) => {
    await app.signInAsNewContractor({ generate: { projectCount: 500, inspectionCount: 1500 } });
    await app.getControl(/^Today: (?!Checking)/).waitFor();
  },
};
