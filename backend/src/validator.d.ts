// rules/ imports single validators to keep the app's bundle small. Each file
// assigns its function to module.exports, but @types/validator declares an ES
// default export, which "nodenext" resolves one level too deep.
declare module "validator/lib/isEmail.js" {
  import validator from "validator"
  export default validator.isEmail
}

declare module "validator/lib/isFQDN.js" {
  import validator from "validator"
  export default validator.isFQDN
}
