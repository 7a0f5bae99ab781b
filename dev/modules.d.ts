declare module '*.wasm' {
  const url: string;
  export default url;
}
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}
