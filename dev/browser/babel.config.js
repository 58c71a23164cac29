// zustand's browser build reads import.meta, which Metro's plain scripts cannot hold.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
