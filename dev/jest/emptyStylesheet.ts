// Jest resolves *.css imports to this module: only Metro compiles Tailwind classes.
export {};
