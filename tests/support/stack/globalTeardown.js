module.exports = async function stopTestStack() {
  await globalThis.testStack?.stop();
};
