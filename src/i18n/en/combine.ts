export const combine = {};
