/** @returns {Promise<import("./types").Project>} */
export function updateProject(sendRequest, projectId, { nickname }) {
  return sendRequest({ method: "PATCH", url: `/projects/${projectId}`, data: { nickname } });
}
