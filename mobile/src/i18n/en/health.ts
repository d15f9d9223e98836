export const health = {
  deniedOrEmpty: 'Not allowed, or no data in Health',
  notAvailable: 'Not available',
};
