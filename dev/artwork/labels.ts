/** The lettering of each map, in the format of `drawLabels`. */
export const LABELS = {
  world: `AMERICA,-102,42,20; Peru,-68,-12,15; Brasilia,-50,-9,13; AFRICA,17,12,22; ASIA,92,46,32; EVROPA,36,52,15;
    MAR DEL,-135,-4,22; ZVR,-128,-15,22; Mar del,-43,31,18; Nort,-41,23,18; OCEANVS,-13,-27,14; AETHIOPICVS,-14,-35,14;
    MAR DI INDIA,78,-17,17; TERRA AVSTRALIS,80,-80,20; Beach,134,-26,17`,
  westernHemisphere: `AMERIQUE,-101,39,17; Perou,-66,-12,15; MER DU SUD,-128,-12,23; ou Pacifique,-125,-22,19; Mer du Nord,-48,24,13`,
  easternHemisphere: `ASIE,90,44,26; AFRIQUE,18,10,17; EUROPE,32,52,12; MER DES INDES,83,-19,15; N. Hollande,133,-25,13`,
  arctic: `Rupes nigra,0,88,14; MARE GLACIALE,180,81,23; GROENLANT,-41,73,15; ASIA,112,64,30; AMERICA,-116,62,22;
    Moscovia,48,60,19; Lappia,24,67,16; Oceanus,-8,61,19; Septentrionalis,-12,58.5,15; Tartaria,78,62,19; Anian,-152,65,19`,
  pacific: `MARE PACIFICVM,-165,12,36; quod vulgo nominant,-160,2,30; MAR DEL ZVR,-122,-42,30; AMERICA,-103,41,26; Quivira,-116,51,20;
    Peru,-73,-6,18; CHINA,114,30,18; Tartaria,124,55,22; TERRA,134,-23,21; AUSTRALIS,134,-28,19; Mexico,-100,21; Lima,-74,-14; Insulae Salomonis,178,-9,15`,
  iceland: `Skalholt,-20.5,64.2; Holar,-19.1,65.65; Hekla,-19.5,63.95; Bessastadir,-21.5,64.05; Reykholt,-21.2,64.7; Munkathvera,-17.9,65.5;
    Skrida,-15,65.05; Kirkiubar,-18.1,63.9; Thingeyrar,-20.4,65.4; As,-16.4,65.95; NORDLENDINGA,-18,65.17,23; FIORDVNG,-18,65.02,20;
    SVNDLENDINGA,-19.5,64.45,18; AVSTLENDINGA,-16.2,64.62,18; Oceanus Hyperboreus,-22.5,66.68,20`,
  guiana: `MAR DEL,-54.3,10.2,36; NORT,-48.2,4.7,36; GVIANA,-59.5,3.7,40; CARIBANA,-54,2.2,23; PARIA,-64,8.4,24; AMAZONVM REGIO,-56,-3.6,27;
    Manoa o el Dorado,-63.6,2.5; PARIME LACVS,-61.7,0.73,23; S. Thome,-62.7,7.2; Caiana,-53,4.3; Para,-48.3,-2.3; Arwaccas,-56.4,4.4,18; Linea Aequinoctialis,-46.8,0.5,16`,
  africa: `BARBARIA,4,29,22; LIBYA INTERIOR,6,20,22; GVINEA,-1,10,20; NVBIA,27,15,20; ABISSINIA,31,4,20; CONGO,20,-6,20; Monomotapa,26,-18,17;
    ARABIA,46,22,18; OCEANVS,-11,-3,26; AETHIOPICVS,-11,-7,22; MARE,62,2,26; INDICVM,62,-3,26; Tombutu,-3,16; Cairo,30,28; Persia,57,31,20`,
  eastIndies: `BORNEO,113.8,0.2,21; Sumatra,102,-1.2,18; SIAM,102,15.5,23; Camboia,105.5,12.5,16; Nova Guinea,140,-5,18; OCEANVS,114,14.5,21;
    CHINENSIS,113.5,12.5,21; MARE LANTCHIDOL,117,-13,23; Moluccae,130,3.4,18; Malacca,102.2,4; Manilla,121.3,16.5`,
  italy: `Roma,12.7,42; Florentia,11.3,43.7; Venetia,12.2,45.75; Mediolanum,9.2,45.5; Genua,9,44.65; Neapolis,14.6,41.05; Bononia,11.3,44.5;
    Ancona,13.1,43.4; Tarentum,16.9,40.8; Panormus,13.5,37.85; Turinum,7.6,45; Aquila,13.7,42.4; Calaris,9,39.6; Sena,11.4,43.1; Zara,15.9,44.2;
    SICILIA,14.2,37.3,17; DALMATIA,18.2,43.8,21; HVNGARIA,19.5,46,26; GALLIA,4.7,45.5,24; Graecia,20.75,40.2,18; MARE,12.2,40.2,26; TYRRHENVM,12.6,39.5,24;
    Golfo di Venetia,16.2,42.3,17; MARE IONIVM,18.7,37.9,20`,
  britishIsles: `London,-0.1,51.5; York,-1.1,54; Bristol,-2.4,51.4; Exeter,-3.7,50.8; Norwich,1,52.6; Oxford,-1.3,51.9; Chester,-2.6,53.2; Lincoln,-0.5,53.25;
    Carlisle,-2.6,54.85; Edinburgh,-3.3,55.75; Aberdeen,-2.8,57.25; Inverness,-4.7,57.5; Dublin,-6.7,53.4; Cork,-8.5,52.05; Belfast,-6.5,54.65; Sligo,-8.4,54.1;
    Rouen,1.4,49.55; Lille,3,50.55; ENGLAND,-1.3,52.4,22; SCOTLAND,-4.1,56.55,18; IRELAND,-8,52.75,20; NORTH SEA,3,55,25; ATLANTIC,-13.5,55.8,26; OCEAN,-13.5,55.1,26; English Channel,-2.5,50.05,16`,
  portolan: `EVROPA,19,49.5,40; AFRICA,6.2,27.3,34; ASIA,36.4,38.6,22; Spania,-4,41.6,20`,
};
