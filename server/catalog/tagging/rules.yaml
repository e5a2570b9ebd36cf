# A rule applies to a product that has any of its clues, or to all products if it names none.
#   words       in the title or category      categories  a whole category, or Google's number for it
#   mentions    there or in the description   ageGroups   the feed's age_group
#   except      phrases in which a word or mention does not count
#   unless      phrases in the title that set the whole rule aside
#   minEuros, maxEuros                        limit the rule to a price range
# It then adds `occasions` and `relationships`. `onlyOccasions` and `onlyRelationships` overrule
# whatever other rules add. `adultsOnly` hides the product from anyone under 18.
# Lists are comma-separated. Case, accents and a plural s do not matter; kerst* and *wijn find compounds.

- name: Any gift
  occasions: birthday, christmas, just_because
  relationships: partner, parent, child, sibling, friend, self

- name: Modest enough for a colleague or a thank-you
  maxEuros: 60
  occasions: thank_you, new_year, eid, hanukkah
  relationships: colleague

- name: Big enough for a milestone
  minEuros: 50
  occasions: graduation, retirement

- name: Alcohol, by its label or Google's category
  mentions: >
    % vol, % alc, abus d'alcool, contient de l'alcool, degre d'alcool, % d'alcool,
    alcoholpercentage, alcoholgehalte, % alcohol, bevat alcohol, nix18,
    abv, contains alcohol, drink responsibly
  except: >
    0 % vol, 0.0 % vol, 0.3 % vol, 0.5 % vol, 0 % alc*, 0.0 % alc*, 0.5 % alc*, 0 % d'alcool,
    0 % abv, 0.0 % abv, 0.5 % abv, alcoholpercentage 0.0, alcoholpercentage 0
  categories: >
    499676, 414, 417, 421, 1671, 1926, 2107, 2220, 2364, 2605, 2933, 5725, 5887, 6761, 7486, 502976,
    505761, 543536, 543537, 543642, 543643
  occasions: &toasts fathers_day, new_year, housewarming, retirement
  onlyRelationships: &adults partner, parent, sibling, friend, colleague, self
  adultsOnly: true

- name: Alcohol, by its name
  words: >
    alcool, alcoolise*, vin, champagne, cremant, biere, cidre, spiritueux, rhum, liqueur,
    eau de vie, armagnac, calvados, pastis, absinthe, hydromel, genievre, peket, jeu a boire,
    bordeaux 75cl, bordeaux 75 cl, bordeaux rouge, bourgogne rouge, bourgogne blanc, saint emilion, chateau margaux,
    pomerol, medoc, sauternes, beaujolais, chateauneuf du pape, cotes du rhone, muscadet,
    alcohol, alcoholische, *wijn, wijnen, wijnpakket*, wijnbox*, wijngeschenk*, wijnproeverij*,
    wijnabonnement*, bier, *bieren, speciaalbier*, abdijbier*, streekbier*, witbier, bokbier,
    kerstbier, bierpakket*, bierbox*, biermand*, bierproeverij*, bierbrouw*, trappist*, geuze,
    gueuze, *likeur, *likeuren, *jenever, sterke drank*, gedistilleerd*, wodka, drankspel*,
    alcoholic, wine, beers, craft beer, lager, pale ale, ipa, cider, liquor, spirits, brandy,
    drinking game,
    whisky, whiskey, whiskies, single malt, bourbon, gin, rum, vodka, tequila, mezcal, grappa, soju,
    prosecco, sherry, vermouth, limoncello, amaretto, merlot, cabernet, chardonnay, sauvignon,
    pinot, riesling, syrah, chablis, sancerre, chianti, rioja, aperol, baileys, ricard, cointreau,
    jack daniel, duvel, leffe, moet chandon, veuve clicquot, ruinart, dom perignon
  except: >
    verre a vin, verre a biere, verre a whisky, verre a gin, verre a rhum, verre a liqueur,
    chope a biere, chope de biere, flute a champagne, coupe a champagne, seau a champagne,
    seau a vin, carafe a vin, carafe a whisky, pierre a whisky, aerateur de vin, bouchon a vin,
    accessoire vin, accessoire a vin, lie de vin, vinaigre de vin, vinaigre de cidre,
    vanille bourbon, couleur champagne, coloris champagne, or champagne,
    *zwijn, wijn accessoire, wijn glazen, bier glazen, whisky glas, whisky glazen, whisky stenen,
    gin tonic glas, gin tonic glazen, champagne glazen, champagne koeler, wijn koeler,
    wijn decanteer*, wijn karaf, wijn opener, wijn beluchter, wijn en champagnekoeler, whisky karaf,
    whiskey karaf, kleur champagne, bourbon vanille,
    wine glass*, beer glass*, whisky glass*, whiskey glass*, gin glass*, champagne glass*,
    champagne flute, whisky stone, wine cooler, wine rack, wine stopper, wine accessor*,
    cider vinegar, bourbon vanilla, gin rummy, champagne gold,
    non alcoolise*, non alcoholic, niet alcoholische, sans alcool, zonder alcohol, alcohol free
  unless: &alcoholFree >
    sans alcool, desalcoolise*, alcoholvrij*, zonder alcohol, alcohol free, non alcoholic, 0.0
  occasions: *toasts
  onlyRelationships: *adults
  adultsOnly: true

- name: Alcohol, by words that other things share
  words: >
    cognac, porto, cava, sake, stout, tripel, beer, grand cru, premier cru, cuvee, brut 75cl,
    brut 75 cl, aoc 75cl, aoc 75 cl
  mentions: >
    bouteille de vin, bouteille de champagne, bouteille de biere, vin rouge, vin blanc, vin rose,
    cepage, fles wijn, rode wijn, witte wijn, fles champagne, fles cava, fles prosecco,
    bottle of wine, bottle of champagne, red wine, white wine
  except: >
    ginger beer, root beer, sake of, goodness sake, couleur cognac, kleur cognac, de beer,
    met beer
  unless:
    - *alcoholFree
    - >
      verre, carafe, tire bouchon, decapsuleur, seau, chocolat, cafe, cuir, sac, ceinture,
      portefeuille, chaussure, bottine, livre, affiche, puzzle,
      *glas, *glazen, *karaf, kurkentrekker, *opener, *koeler, wijnrek, *thermometer, chocolade,
      koffie, leer, leren, tas, *tassen, handtas, riem, portemonnee, knuffel*, *knuffel, pluche*,
      kelnermes, *stopper, *beluchter, *decanteerder,
      baby*, *lamp, *lampje, *puzzel, *boek,
      glass, glasses, decanter, corkscrew, cooler, chocolate, coffee, leather, bag, belt, wallet,
      teddy, book, poster
  occasions: *toasts
  onlyRelationships: *adults
  adultsOnly: true

- name: Tobacco
  words: >
    tabac, cigare, cigarette, cigarillo, chicha, narguile, vapoteuse, e liquide, papier a rouler,
    tabak, shag, sigaar, sigaren*, sigaret*, waterpijp*,
    tobacco, cigar, vape, vaping, e liquid, hookah, shisha, humidor, smoking pipe,
    smoking accessories, snus, cannabis, cbd
  mentions: nicotine
  except: >
    beverages tobacco, boissons et tabac, dranken en tabak, drinken en tabak, shag rug, couleur tabac, allume cigare,
    pantalon cigarette, cigarette russe, sigarettenaansteker*
  unless: eau de toilette, eau de parfum, bougie, geurkaars, candle
  categories: >
    435, 600, 3151, 3682, 3741, 3916, 4082, 4091, 6878, 6879, 6880, 6881, 6882, 499963, 500007,
    543634, 543635
  onlyRelationships: *adults
  adultsOnly: true

- name: Weapons
  words: >
    arme, pistolet, carabine, fusil, munition, arbalete, epee, sabre, dague, poignard, machette,
    poing americain, matraque, lacrymogene, couteau de chasse, couteau de survie, couteau de combat,
    couteau de lancer, couteau de poche, couteau pliant, couteau papillon, couteau suisse,
    feu d'artifice, petard,
    wapen, vuurwapen*, pistool, luchtpistool, luchtdrukpistool, luchtdrukgeweer, luchtdrukwapen, luchtbuks, geweer, geweren, luchtgeweer,
    munitie, kruisboog, zwaard, zwaarden, dolk, boksbeugel, jachtmes*, zakmes*, werpmes*,
    vlindermes*, survivalmes*, vuurwerk,
    weapon, firearm, gun, pistol, rifle, shotgun, ammunition, crossbow, sword, dagger, machete,
    brass knuckles, pepper spray, hunting kni*, survival kni*, combat kni*, throwing kni*,
    pocket kni*, folding kni*, army kni*, firework,
    revolver, airsoft, paintball, opinel, katana, nunchaku, shuriken, taser
  except: >
    pistolet a eau, pistolet a colle, pistolet de massage, fusil a aiguiser, sabre laser,
    epee en bois, epee en mousse, beton arme, houten zwaard, massage pistool, gun jezelf, gun je,
    water gun, water pistol, glue gun, massage gun, bubble gun, toy sword, toy weapon, gun metal,
    guns n roses, top gun, machine gun kelly
  unless: lego, playmobil, nerf, figurine, deguisement, jouet, speelgoed*, toy
  categories: >
    780, 220, 221, 726, 727, 781, 782, 1049, 1340, 1783, 1806, 1822, 2214, 2443, 3092, 3093, 3234,
    3332, 3437, 3495, 3505, 3666, 3694, 3715, 3833, 3924, 4914, 5067, 5311, 6109, 7175, 7567,
    499824, 499825, 499834, 499853, 499854, 499855, 499856, 499857, 499953, 500048, 503021, 503026,
    505762
  onlyRelationships: *adults
  adultsOnly: true

- name: Adult products
  words: >
    coffret coquin, jeu coquin, cadeau coquin, des coquins, godemiche*, gode, vibromasseur, masturbateur, lubrifiant intime, preservatif,
    stimulateur clitorid*, oeuf vibrant, anneau vibrant, anneau penien, boule de geisha,
    seks*, glijmiddel, condoom, piemel*, ondeugend*,
    sex, condom, masturbator, butt plug, adult toy,
    erot*, sexy, sexshop, porn*, penis*, bondage, bdsm, striptease, plug anal, cockring, womanizer,
    satisfyer, fleshlight, 18+
  mentions: >
    interdit aux mineurs, interdit aux moins de 18, reserve aux adultes, sextoy, erotique, orgasme,
    alleen voor volwassenen, vanaf 18 jaar, seksspeel*, erotisch*,
    adults only, sex toy, erotic, orgasm, dildo, vibrator, kamasutra, kama sutra
  except: sex pistols, 18+ mois, 18+ maanden, 18+ months
  unless: lego
  categories: Mature, 772, 773, 774, 776, 778, 779, 4060, 5055, 6040, 6536
  occasions: valentines, anniversary
  onlyRelationships: partner, self
  adultsOnly: true

- name: For a baby
  words: >
    bebe, nouveau ne, doudou, hochet, bavoir, gigoteuse, tetine, biberon, puericulture,
    de naissance,
    baby*, kraam*, geboorte*, rammelaar, slabbetje, rompertje, fopspeen, bijtring, knuffeldoek*,
    newborn, teether, rattle, pacifier
  except: >
    baby foot, babyfoot, babyliss, babydoll, baby doll, baby blue, babyblauw*, bleu bebe, baby yoda,
    pierre de naissance, annee de naissance, date de naissance, geboortedatum, fleur de naissance, geboortesteen, geboortejaar,
    geboortebloem, geboortedag
  ageGroups: newborn, infant
  onlyOccasions: birth, baptism
  onlyRelationships: child, sibling, friend, colleague

- name: For a child
  words: >
    enfant, garcon, fillette, jouet, poupee, deguisement, trottinette enfant,
    kind, kinder*, jongens, meisjes, peuter*, kleuter*, *speelgoed, speelgoed*, loopfiets,
    kids, child, children, toddler, toy, doll, playmobil, duplo
  except: >
    be kind, of a kind, sex toy, adult toy, dog toy, cat toy, pet toy, jouet pour chien,
    jouet pour chat, hondenspeelgoed, kattenspeelgoed, seksspeelgoed, comme des garcons,
    vie de garcon, toys games, toys and games, jeux et jouets, jeux jouets, speelgoed en spellen
  ageGroups: toddler, kids
  occasions: saint_nicholas, easter, communion, eid, hanukkah
  onlyRelationships: child

- name: Games and soft toys
  words: >
    jeu, jeux, peluche, bande dessinee, tirelire,
    spel, spellen, *bordspel, kaartspel, gezelschapsspel*, knuffel, *puzzel, spaarpot, stripboek,
    game, plush, teddy, money box, puzzle, lego
  occasions: saint_nicholas, communion, easter

- name: Only for Christmas
  words: >
    boule de noel, sapin de noel, decoration de noel, pull de noel, chaussette de noel,
    calendrier de l'avent,
    kerstbal*, kerstboom*, kersttrui*, kerstmuts*, kerstsok*, kerstversiering*, kerstdecoratie*,
    kerststal*, adventskalender,
    christmas tree, christmas ornament, christmas decoration, christmas jumper, christmas stocking,
    bauble, advent calendar
  onlyOccasions: christmas

- name: Christmas
  mentions: noel, reveillon, kerst*, christmas, xmas, santa claus
  except: kerstoma*
  occasions: christmas

- name: Valentine's Day
  mentions: saint valentin, st valentin, valentijn*, valentine
  occasions: valentines

- name: Love
  words: >
    amour, coeur, couple, roses,
    liefde*, hart, harten, hartje*, hartvorm*, koppel, rozen, roos,
    love, lover, heart, kiss
  mentions: >
    romantique, amoureux, amoureuse, je t'aime, ame soeur, etre aime, en forme de coeur,
    romantisch*, romantiek, verliefd*, geliefde*, hou van jou, hartvormig*, vorm van een hart,
    romantic, i love you, soulmate, sweetheart, heart shaped
  except: amoureux de, amoureux du, amoureux des, cache coeur, heart rate
  occasions: valentines, anniversary

- name: Lingerie
  words: lingerie, nuisette, soutien gorge, porte jarretelle, jarretel*, negligee
  occasions: valentines, anniversary
  onlyRelationships: partner, self

- name: Wedding
  mentions: >
    mariage, jeunes maries, les maries, mariee, noces,
    huwelijk*, bruiloft*, bruid*, trouwdag, trouwen, trouwfeest, trouwcadeau, trouwkado, trouwfoto*,
    getrouwd*,
    wedding, bride, bridal, newlywed, just married, mr mrs, mr and mrs
  except: >
    mariage de, mariage du, mariage des, mariage entre, mariage parfait, mariage subtil,
    mariage freres
  occasions: wedding, anniversary

- name: Wedding anniversary
  mentions: anniversaire de mariage, huwelijksverjaardag, jubileum, wedding anniversary
  occasions: anniversary

- name: Mother's Day
  words: maman, mama, moeder, mum, mom, mummy, mother
  mentions: fete des meres, moederdag*, mother's day, mothers day
  except: mother of pearl
  occasions: mothers_day

- name: Father's Day
  words: papa, vader, dad, daddy, father
  mentions: fete des peres, vaderdag*, father's day, fathers day
  except: darth vader, papa noel, barbe a papa, father christmas
  occasions: fathers_day

- name: For a grandmother
  words: mamie, mamy, grand mere, oma, grootmoeder, bomma, grandma, grandmother, granny
  mentions: fete des grand* meres
  occasions: grandmothers_day, mothers_day
  onlyRelationships: parent

- name: For a grandfather
  words: papi, papy, grand pere, opa, grootvader, bompa, grandpa, grandfather, grandad
  mentions: fete des grand* peres
  occasions: grandfathers_day, fathers_day
  onlyRelationships: parent

- name: Saint Nicholas
  mentions: >
    saint nicolas, st nicolas, sinterklaas*, schoencadeau*, schoenkado*, pakjesavond, saint nicholas
  occasions: saint_nicholas

- name: Easter
  mentions: paques, pasen, paas*, easter
  occasions: easter

- name: New Year
  mentions: nouvel an, etrennes, bonne annee, nieuwjaar*, oudejaar*, oud en nieuw, new year
  occasions: new_year

- name: Eid
  mentions: aid el, aid moubarak, aid mubarak, suikerfeest, offerfeest, eid, ramadan
  occasions: eid

- name: Hanukkah
  mentions: hanoucca, hanouka, hanoukka, chanoeka*, hanukkah, menorah, dreidel
  occasions: hanukkah

- name: Birth
  mentions: >
    cadeau de naissance, jeunes parents, future maman, futur papa, kraamcadeau*, kraamkado*,
    geboortecadeau*, kersverse ouders, baby shower, babyshower, new parents
  occasions: birth

- name: Baptism
  mentions: bapteme, doopsel*, doopfeest, doopcadeau*, baptism, christening
  except: bapteme de
  occasions: baptism

- name: Communion
  mentions: communion, profession de foi, communie*, lentefeest, vormsel
  occasions: communion

- name: Housewarming
  mentions: cremaillere, nouvelle maison, nieuwe woning, nieuw huis, instuif, housewarming, new home
  occasions: housewarming

- name: Graduation
  mentions: remise de diplome, jeune diplome*, geslaagd, afgestudeerd*, afstudeer*, graduation
  occasions: graduation

- name: Retirement
  words: retraite, retraitee
  mentions: depart a la retraite, depart en retraite, pensioen*, gepensioneerd*, retirement
  occasions: retirement

- name: Thanks
  words: >
    merci, remerciement, maitresse, bedank*, dankjewel, dank je, juf, thank you, thanks, teacher
  occasions: thank_you

- name: For a colleague
  words: collegue, collega*, colleague, coworker
  relationships: colleague

- name: Jewellery, watches and perfume
  words: >
    bijou, bijoux, bague, collier, pendentif, boucle d'oreille, creole, montre, parfum,
    eau de toilette,
    sieraad, sieraden*, juweel, juwelen*, ketting, halsketting, *armband, oorbel*, *horloge,
    jewelry, jewellery, ring, necklace, pendant, bracelet, earring, watch, watches, perfume
  except: collier pour chien, collier pour chat, key ring, ring light, teething ring
  occasions: valentines, mothers_day, anniversary, graduation, communion

- name: Pampering and flowers
  words: >
    bougie, bouquet, fleur, orchidee, bien etre, soin, bain, savon, foulard, peignoir, sac a main,
    *kaars, *kaarsen, boeket, bloemen, verwen*, badjas, badset, zeep, sjaal, handtas,
    candle, flower, bath, soap, scarf, handbag, spa, massage, wellness, plaid
  except: salle de bain, maillot de bain
  occasions: mothers_day, grandmothers_day, valentines

- name: Sweets
  words: >
    chocola*, praline, bonbon, macaron, confiserie, biscuit, truffe, snoep*, koekjes, speculoos,
    sweets, candy, cookie
  occasions: >
    valentines, mothers_day, grandmothers_day, grandfathers_day, saint_nicholas, easter, new_year,
    thank_you

- name: Tea, coffee, books and photos
  words: >
    theiere, infusion, cafe, tasse, livre, cadre photo, album photo,
    thee, theepot, koffie*, mok, *boek, fotolijst*, fotokader, fotoalbum,
    tea, teapot, coffee, mug, book, photo frame, photo album
  occasions: mothers_day, fathers_day, grandmothers_day, grandfathers_day, retirement

- name: Garden
  words: >
    jardin*, plante, graine, nichoir, tuin*, plant, planten*, vogelhuis*, garden*, seed, birdhouse
  occasions: >
    mothers_day, fathers_day, grandmothers_day, grandfathers_day, retirement, housewarming, easter

- name: Tools, grills and grooming
  words: >
    outil, bricolage, rasoir, rasage, barbe, cravate, bouton de manchette, portefeuille, homme,
    gereedschap*, scheer*, baard*, stropdas, manchetknopen, portemonnee, heren*, mannen*,
    tool, multitool, razor, shaving, beard, cufflink, wallet, men, barbecue*, bbq, gadget
  occasions: fathers_day, grandfathers_day

- name: For the home
  words: >
    maison, deco, decoration, cuisine, lampe, coussin, vaisselle, carafe, bougeoir,
    woon*, keuken*, *lamp, kussen, *vaas, *servies, *karaf, kandelaar, *schaal, *klok, deurmat,
    home, decor, kitchen, vase, cushion, tableware, clock, doormat
  occasions: housewarming

- name: To set up house together
  minEuros: 40
  words: >
    service de table, vaisselle, menagere, couverts, cocotte, robot, carafe, verre, linge de lit,
    parure de lit, sejour, pour deux, pour 2,
    *servies, bestek*, pannenset, *karaf, *glazen, *vaas, dekbedovertrek, overnachting, voor twee,
    voor 2,
    dinnerware, tableware, cutlery, cookware, glasses, vase, bed linen, getaway, for two, fondue*,
    raclette
  occasions: wedding
