// Metro compiles global.css with NativeWind. Tests run without those styles.
module.exports = { process: () => ({ code: '' }) };
