module.exports = (api) => {
  // Metro splits bundles at import(). Jest runs CommonJS, and needs it as require().
  const runsAsCommonJs = api.env('test') && !api.caller((caller) => caller?.supportsStaticESM);
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      ['inline-import', { extensions: ['.sql'] }],
      ...(runsAsCommonJs ? ['@babel/plugin-transform-dynamic-import'] : []),
    ],
  };
};
