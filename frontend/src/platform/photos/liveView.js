/** Resolves when the camera inside `frame` is fit to take a picture. On a phone it is, once it says so. */
export const prepareLiveView = async () => {};

export const takePicture = ({ camera }) => camera.takePictureAsync();

export const detachLiveView = () => {};
