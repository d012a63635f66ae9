export const presetGallery = {};
