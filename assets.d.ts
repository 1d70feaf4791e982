/** Metro turns an imported font into an asset's id. */
declare module '*.ttf' {
  const id: number;
  export default id;
}
