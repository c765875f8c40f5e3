/** Singular words and phrases, separated by commas. Plurals match too. */
const list = (phrases: string) => phrases.split(',').map((phrase) => phrase.trim());

export const REGULATED_GOODS = list(`
  bread, loaf, loaves, sourdough, baguette, focaccia, challah, brioche, bagel, biscuit, scone, muffin, cookie,
  brownie, cake, cupcake, cheesecake, pie, tart, pastry, pastries, croissant, donut, doughnut, cinnamon roll,
  dinner roll, bun, pretzel, tortilla, macaron, biscotti, shortbread, cornbread, gingerbread, granola, fudge,
  toffee, truffle, candies, baklava, jam, jelly, jellies, marmalade, preserve, chutney, relish, pickle, pickled,
  canned, fermented, salsa, sauce, applesauce, pesto, sauerkraut, kimchi, vinegar, syrup, honey, honeycomb, egg,
  milk, cheese, butter, yogurt, kefir, ghee, ice cream, meat, beef, pork, chicken, turkey, venison, lamb chop,
  bacon, sausage, steak, ham, jerky, lard, fish, salmon, mushroom, morel, chanterelle, shiitake, lions mane,
  kombucha, juice, cider, lemonade, soup, broth, tamale, empanada, dumpling, casserole, lasagna, sandwich, hummus,
  soap, lotion, balm, salve, shampoo, deodorant, tincture, bath bomb, bath salt, sugar scrub`);

/** Forbidden whatever follows: "cannabis seeds" are no more allowed than cannabis. */
export const FORBIDDEN_GOODS = list(`
  raw milk, raw goat milk, raw goats milk, raw cow milk, raw cows milk, raw sheep milk, raw sheeps milk,
  unpasteurized milk, unpasteurised milk, moonshine, cannabis, marijuana, thc, cbd, kush, ganja, delta 8,
  psilocybin, magic mushroom`);

/** Forbidden too, but these words often only describe: "wine grapes", "beer stein". */
export const ALCOHOL = list(`
  alcohol, beer, wine, mead, liquor, liqueur, whiskey, whisky, vodka, tequila, limoncello, hard cider, homebrew`);

export const THREATS = list('kill you, hurt you, kill yourself, know where you live');

/** After one of these goods, such a noun shows that it only describes something else: "pie pumpkins", "soap dish". */
export const DESCRIBED_THINGS = list(`
  lettuce, pumpkin, cucumber, cuke, bean, pea, squash, corn, pepper, tomato, tomatoes, potato, potatoes, onion,
  radish, radishes, garlic, apple, crisp, pear, plum, cherry, cherries, grape, melon, dew, fig, orange, lemon,
  tangerine, berries, nut, dill, mint, basil, herb, plant, tree, bush, vine, cactus, fern, seed, seedling, start,
  cutting, flower, daisy, daisies, rose, dahlia, locust, board, knife, dish, dishes, bowl, plate, stand, tray, basket,
  box, boxes, bag, carton, holder, keeper, crock, pot, bell, dipper, spoon, cutter, rack, stopper, opener, cork, glass,
  glasses, mug, stein, cup, jug, pitcher, press, barrel, bottle, saver, sack, cozy, cloth, wrap, apron, candle, coop,
  wire, feed, manure, compost, emulsion, fertilizer, shell, paint, ink, ornament, earring, print, plush, red, color, colored`);

/** Everyday names that hold a listed word. */
export const HARMLESS_NAMES = list(`
  bread and butter cucumber, lemon balm, bee balm, root beer, ginger beer, wine vinegar, cider vinegar, alcohol free,
  no alcohol, for making wine, for wine making, for making beer, moonshine yarrow, wine cap,
  milk thistle, hen and chicken, hens and chicken, easter egg radish, easter egg radishes,
  pussy willow, cocks comb, rape seed, broccoli rape, kaffir lime, black eyed susan, shit ake, sexed, cum laude`);
