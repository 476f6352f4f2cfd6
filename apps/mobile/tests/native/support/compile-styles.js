const { execFileSync } = require('node:child_process');

/** Compiles the app's classes for a phone, as Metro does. Workers inherit the result. */
module.exports = () => {
  process.env.NATIVE_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe'
    }
  );
};
