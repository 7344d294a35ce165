export const reloadApp = () => location.reload();
