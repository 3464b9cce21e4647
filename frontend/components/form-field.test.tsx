import { normalizePhoneNumber } from "@rules/phone-number"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { useForm } from "react-hook-form"
import { renderWithProviders } from "@/test/render"
import { Button } from "./button"
import { FormField } from "./form-field"

function PhoneForm({ onSubmit, rule = normalizePhoneNumber }) {
  const { control, handleSubmit } = useForm({ defaultValues: { phone: "" } })
  return (
    <>
      <FormField
        control={control}
        name="phone"
        label="Phone"
        rule={rule}
        characterLimit={12}
      />
      <Button label="Save" onPress={handleSubmit(onSubmit)} />
    </>
  )
}

function submitPhone(text) {
  fireEvent.changeText(screen.getByLabelText("Phone"), text)
  fireEvent.press(screen.getByRole("button", { name: "Save" }))
}

describe("FormField", () => {
  it("submits input that passes the rule", async () => {
    const onSubmit = jest.fn()
    await renderWithProviders(<PhoneForm onSubmit={onSubmit} />)

    submitPhone("98765 43210")

    await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(1))
  })

  it("blocks submission with the rule's translated error", async () => {
    const onSubmit = jest.fn()
    await renderWithProviders(<PhoneForm onSubmit={onSubmit} />)

    submitPhone("5876543210")

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /10-digit mobile number/,
    )
    expect(onSubmit).not.toHaveBeenCalled()
  })

  it("shows a general message for an unknown error code", async () => {
    await renderWithProviders(
      <PhoneForm
        onSubmit={jest.fn()}
        rule={() => ({ ok: false, error: "new_code" })}
      />,
    )

    submitPhone("1")

    expect(
      await screen.findByText("Check this and try again"),
    ).toBeOnTheScreen()
  })

  it("counts characters past the limit without cutting them", async () => {
    await renderWithProviders(<PhoneForm onSubmit={jest.fn()} />)

    fireEvent.changeText(screen.getByLabelText("Phone"), "+91 98765 43210")

    expect(await screen.findByText("15/12")).toBeOnTheScreen()
  })
})
