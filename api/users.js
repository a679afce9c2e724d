/** @returns {Promise<import("./types").User>} */
export function updateUser(sendRequest, changes) {
  return sendRequest({ method: "PATCH", url: "/me", data: changes });
}

export function deleteUser(sendRequest) {
  return sendRequest({ method: "DELETE", url: "/me" });
}
