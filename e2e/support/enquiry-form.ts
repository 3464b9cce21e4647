/** Fills in and submits the enquiry form of the open page, in any language. */
export async function submitEnquiryForm(page, fields = {}) {
  const values = {
    name: "Sana Shaikh",
    phone: "91234 56789",
    message: "Can you make 25 cups of masala chai by 11 tomorrow?",
    ...fields,
  }
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`#enquiry [name=${name}]`).fill(value)
  }
  await Promise.all([
    page.waitForEvent("load"),
    page.locator("#enquiry button").click(),
  ])
}
