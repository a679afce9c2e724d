/** Runs a script's async main function, and reports its failure without a stack trace. */
function runScript(main) {
  main().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}

module.exports = { runScript };
