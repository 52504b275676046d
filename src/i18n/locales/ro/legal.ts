export const legal = {
  title: 'Informații legale',
  termsTitle: 'Termeni de utilizare',
  privacyTitle: 'Confidențialitate',
  terms: {
    summary: 'Jurnalul este al tău. Cu un abonament îl poți completa.',
    account: {
      title: 'Contul tău',
      body: 'Te conectezi cu un cod trimis la adresa ta de e-mail. Oricine poate citi acea căsuță îți poate deschide jurnalul, așa că protejeaz-o.',
    },
    trial: {
      title: 'Luna gratuită',
      body: 'Primul abonament începe cu o lună gratuită, o singură dată pentru fiecare cont din magazin. Abonamentul ales pornește la sfârșitul acelei luni, dacă nu îl anulezi cu cel puțin 24 de ore înainte.',
    },
    renewal: {
      title: 'Plată și anulare',
      body: 'Magazinul de aplicații încasează prețul afișat și reînnoiește abonamentul lunar, la 3 luni sau anual. Ca să-l oprești, anulează-l din contul de magazin cu cel puțin 24 de ore înainte de reînnoire. Tot magazinul se ocupă de rambursări. Ștergerea aplicației sau a contului nu anulează abonamentul.',
    },
    expiry: {
      title: 'Când expiră abonamentul',
      body: 'Poți termina partida în desfășurare și poți citi și exporta jurnalul. Nu poți începe partide și nu le poți edita pe cele vechi, iar modificările noi nu intră în backup până nu te abonezi din nou.',
    },
    content: {
      title: 'Datele și pozele tale',
      body: 'Rămân ale tale. Ne permiți să le stocăm și să le copiem pe dispozitivele tale, nimic mai mult.',
    },
    limits: {
      title: 'Cronometre și prognoze',
      body: 'Modul silențios, economisirea energiei sau bateria descărcată pot întârzia o alertă sau îi pot opri sunetul. Prognozele și scorurile de activitate sunt estimări, nu sfaturi de siguranță. Tu răspunzi de lansete, de permis și de respectarea regulamentului locului.',
    },
  },
  privacy: {
    summary: 'Locurile tale rămân secrete. Fără reclame, fără urmărire și fără profil public.',
    stored: {
      title: 'Ce stocăm',
      body: 'Adresa ta de e-mail, momentele înregistrării și conectărilor și jurnalul: locuri cu coordonate, partide, lansete, tactici, trăsături, capturi, notițe, poze, vreme și setări. Jurnalul stă pe telefonul tău, cu backup pe serverul nostru. Alți pescari nu îl pot vedea. Nu este criptat de la un capăt la altul.',
    },
    signIn: {
      title: 'Conectarea',
      body: 'Adresa ta de e-mail ajunge la furnizorul nostru de e-mail, care îți livrează codul. Ca să prevenim abuzurile, numărăm cererile de cod după adresa de e-mail și adresa IP și păstrăm aceste numere aproximativ o zi.',
    },
    location: {
      title: 'Locația ta',
      body: 'Este folosită doar cât aplicația e deschisă și doar cu acordul tău. Ajunge pe serverul nostru numai când o salvezi ca loc de pescuit. Harta vine cu aplicația și este afișată de software-ul de hărți Apple sau Google, conform regulilor lor de confidențialitate.',
    },
    weather: {
      title: 'Vremea',
      body: 'Serverul nostru rotunjește poziția unui loc la circa 5 km înainte să întrebe serviciul meteo. Serviciul nu află niciodată cine ești sau unde anume pescuiești.',
    },
    photos: {
      title: 'Poze și distribuire',
      body: 'Datele de localizare sunt eliminate din poză când o adaugi. O imagine distribuită nu conține niciodată coordonate și numește locul doar dacă activezi această opțiune.',
    },
    payments: {
      title: 'Plăți',
      body: 'Plata este încasată de magazinul de aplicații. Nu îți vedem niciodată cardul sau datele de facturare.',
    },
    deletion: {
      title: 'Export și ștergere',
      body: 'Din Setări poți exporta jurnalul sau șterge contul, cu sau fără abonament. Ștergerea elimină adresa, jurnalul și pozele de pe serverul nostru și de pe acest telefon. Copiile de pe celelalte dispozitive ale tale și din backupurile anterioare nu se șterg odată cu ele.',
    },
  },
} as const;
