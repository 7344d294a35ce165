export const hatching = (ground, stripes) => ({
  backgroundColor: ground,
  backgroundImage: `repeating-linear-gradient(135deg, ${stripes} 0 4px, ${ground} 4px 8px)`,
});
