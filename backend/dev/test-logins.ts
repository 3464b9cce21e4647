export const TEST_LOGINS = [
  {
    subject: "cafe",
    displayName: "Asha Kulkarni",
    phone: "+919876543210",
    description: "Chai Katta, a café with 90 days of taps",
  },
  {
    subject: "empty",
    displayName: "Ravi Menon",
    phone: "+919876500001",
    description: "A verified account with no data",
  },
  {
    subject: "new",
    displayName: "Meena Iyer",
    phone: null,
    description: "An account whose mobile number is not verified",
  },
]
