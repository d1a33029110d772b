// On the web, Metro turns an imported asset into its URL.
declare module '*.wasm' {
  const url: string;
  export default url;
}
