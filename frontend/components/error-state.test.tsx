import { screen } from "@testing-library/react-native"
import { ApiError } from "@/services/api/errors"
import { renderWithProviders } from "@/test/render"
import { ErrorState } from "./error-state"

it("offers no Retry for a record that no longer exists", async () => {
  const error = new ApiError(404, { code: "not_found", message: "" })

  await renderWithProviders(<ErrorState error={error} onRetry={() => {}} />)

  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull()
})
