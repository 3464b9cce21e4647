// A customer who stops a slow request can submit again after this time.
const BUSY_TIMEOUT_MS = 15_000

/** Keeps a second press from submitting the page's form again. */
export const FORM_SCRIPT = `
const form = document.querySelector("form")
const submitButton = form.querySelector("button")
const enableButton = () => (submitButton.disabled = false)
form.addEventListener("submit", () => {
  submitButton.disabled = true
  setTimeout(enableButton, ${BUSY_TIMEOUT_MS})
})
addEventListener("pageshow", enableButton)
`
