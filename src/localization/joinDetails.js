/** Returns text such as "45m · 7.2 km", without the parts that are empty. */
export const joinDetails = parts => parts.filter(Boolean).join(' · ');
