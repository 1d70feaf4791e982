module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    ['inline-import', { extensions: ['.sql'] }],
    // Metro splits bundles at import(); jest runs CommonJS and needs it as require().
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
