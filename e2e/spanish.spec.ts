import { say } from "../server/src/testing/samples";
import { askToSignUp, enterCode, expectNothingCutOff } from "./support/journeys";
import { mapOn } from "./support/map";
import { button, choice, expect, field, shown, tab, test } from "./support/test";

test("the seeker's whole journey works in Spanish at 360 px, with nothing cut off", async ({ server, visit }) => {
  const employer = await server.seed.employer({ businessName: "Clínica Comunitaria del Valle de San Joaquín" });
  const job = {
    title: "Auxiliar de enfermería",
    payType: "salaried",
    payMinCents: 10_400_000,
    payMaxCents: 12_800_000,
  } as const;
  await server.seed.posting({
    by: employer,
    ...job,
    lat: 35.41,
    lng: -119.02,
    employmentType: "fullTime",
    shifts: ["weekend"],
    noExperience: true,
  });
  const page = await visit(undefined, "/", { locale: "es-MX" });
  const reach = async (text) => {
    await expect(shown(page, text)).toBeVisible();
    await expectNothingCutOff(page);
  };

  await reach("Empleos a los que sí puedes llegar");
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
  await askToSignUp(page, { email: "nueva@example.com", language: "es" });
  await reach("Tu código está en el registro del servidor");
  const subject = await server.mailTo("nueva@example.com");
  expect(subject).toContain("es tu código");
  await enterCode(page, subject.slice(0, 6));

  await field(page, "Dirección de tu casa").fill("1600 truxtun ave, bakersfield");
  await page.keyboard.press("Enter");
  await reach("Aproximada: el centro de la ciudad");
  await button(page, "Confirmar mi casa").click();
  await reach("1 empleo");
  await page.getByLabel("Buscar empleos").fill("CNA");
  await page.keyboard.press("Enter");
  await button(page, "Filtros").click();
  await choice(page, "Bici").click();
  await choice(page, "30 min").click();
  await reach("Avísame de empleos nuevos como estos");
  await button(page, "Ver 1 empleo").click();
  await mapOn(page).locator("[data-marker=pin]").click();
  await reach("$104,000–$128,000/año");
  await button(page, "Cerrar").click();
  await button(page, "Lista").click();
  await reach("Cercanía");

  await button(page, /Auxiliar/).click();
  await button(page, "Guardar").click();
  await reach("≈ transporte público");
  await button(page, "Solicitar").click();
  await button(page, "Enviar solicitud").click();
  await reach("Completa este campo.");
  await field(page, "Tu mensaje").fill("Puedo empezar el lunes.");
  await button(page, "Enviar solicitud").click();
  await reach(/^Enviada$/);

  const [{ id }] = (await employer.api.applications.forEmployer({})).items;
  await say(employer, id, "¿Puedes venir mañana?");
  expect(await server.mailTo("nueva@example.com")).toBe("Nueva respuesta: Auxiliar de enfermería");
  await button(page, /Auxiliar/).click();
  await reach("¿Puedes venir mañana?");
  await button(page, "Atrás").click();
  await tab(page, "Guardados").click();
  await reach(/^Activo$/);
  await tab(page, "Cuenta").click();
  await reach("Privacidad y seguridad");
  await choice(page, "English").click();
  await reach("Privacy and security");
});
