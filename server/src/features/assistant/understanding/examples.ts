// What the intent matcher learns from, all model-labelled. X stands for any goods.
const lines = (text: string) => text.trim().split(/\s*[|\n]\s*/);

export const EXAMPLES = {
  sold_out: lines(`
    mark my X sold out | X are sold out | set the X to sold out please | can you mark the X as sold out
    the X are all gone | i ran out of X | we are out of X | no more X | there are no X left
    just sold the last of the X | X are out of stock | sold all my X today | X are done for the season
    someone bought the last X | a neighbor took all the X | flag the X unavailable | nothing left of the X
    the X are spoken for | i do not have any X left | X stock is at 0 | got cleaned out of X this morning
    the last bag of X just went | X are no longer available | every single one of the X has been picked up
    tell people the X are finished | that is the end of the X | the X got snapped up | X sold | zero X remaining
    the X went fast , all claimed | i am all out of X for now | people bought up all the X | there is no X left at all
    X supply is used up | i gave away the rest of the X | not a single X left | take the X off sale , they are all taken
    a customer cleared out my X | the whole batch of X is sold | X are history , all bought | the X are wiped out
    show the X as gone | the final X went to a neighbor | my X bin is empty | we blew through all the X | X inventory is 0
    the X sold down to nothing | every X has found a home | close out the X , they all sold | i have nothing left of the X
    a chef bought every X i had | one buyer took the lot of X | X , gone | the X is all sold , what a morning
    folks grabbed up the last X | my entire X harvest is sold`),
  restock: lines(`
    restock my X | X are back in stock | i have more X | restock the X with 5 | add 5 more X
    just picked 5 more pounds of X | got a fresh batch of X | put the X back on sale | X are available again
    mark the X as available | i baked 5 more loaves of X | more X are ready | the X are back
    can you put the X back in stock | top up the X by 5 | set the X quantity to 5 | i harvested another 5 bunches of X
    new batch of X is ready to go | replenish the X | bring back the X | we have X again | update the X stock to 5
    found 5 extra jars of X in the pantry | a new supply of X came in | refill the X
    i have 5 X ready now | the hens gave me 5 more dozen X | X are in stock | load up 5 more X | the X are for sale again
    5 fresh loaves of X are ready to sell | increase the X stock by 5 | bump the X count up to 5 | X add 5 pound
    i canned 5 more jars of X | pulled 5 more pound of X from the garden | plenty of X again | i now have 5 X
    just brought in another round of X | switch the X back to available | X are flowing again , 5 jars on hand
    5 dozen X just came in | throw 5 more on the X listing | plus 5 bags of X | the X is on again | toss in 5 extra X
    i just pulled 5 loaves of X out of the oven | 5 more pints of X came off the vine`),
  renew: lines(`
    renew my X | renew the X listing | please extend the X listing | keep the X up for another month
    give the X another 30 days | can you renew the X | the X listing needs more time | refresh my X post
    bump the X listing | keep my X listed longer | push back the expiration on the X | relist the X
    renew everything that is expiring | renew all my listings | extend the ones about to expire
    my X listing expired , put it up again | repost the X ad | reset the clock on the X | reactivate the X listing
    run the X ad for another month | keep the X going | stop the X from expiring | X post needs renewing
    i want the X to stay up longer | keep the X on the site | add 30 days to the X post | make the X listing last longer
    my X ad lapsed , can you fix it | i need the X listing renewed | tack another month onto the X | revive the X listing
    X listing timed out , bring it back | give the X post a fresh 30 days | buy the X some more time | restart the X ad
    would you mind renewing the X | put my expired X up again | do another round on the X listing`),
  set_price: lines(`
    change the X price to $5 | set the X to $5 | make the X $5 a pound | X are $5 now | drop the X to $5
    raise the price of X to $5 | lower my X price | can you change the price on my X | X should be $5 each
    i want to charge $5 for the X | sell the X for $5 | knock $5 off the X | take 5 % off the X | X $5
    bump the X up by $5 | put the X at $5 a dozen | new price for X is $5 | update X from $5 to $5 | reprice the X at 5
    make the X cheaper | cut the X price in half | mark down the X to $5 | let us do $5 on the X | go $5 per jar on X
    X are going up to $5 | i am asking $5 for the X from now on | $5 a pound for the X | X now cost $5 | let the X go for $5
    X down to $5 | X to $5 | up the X by $5 | X need to be $5 | i want $5 for the X | $5 off the X | X are $5 from today
    i am charging $5 for X now | hike the X to $5 | i am selling the X at $5 now | from now on X are $5`),
  worth_selling: lines(`
    what is worth selling | what should i sell | what sells well around here | what are people looking for nearby
    what do my neighbors want | what is in demand right now | any wanted posts near me | is anyone looking for X
    would X sell here | is it worth selling X | what should i list this week | what is hot right now
    give me ideas for things to sell | what are buyers asking for | is there a market for X in my area
    what could i make money on | what is nobody else selling | what is popular locally | what is in season to sell
    is there demand for X | what should i bring to market | what should i bake or make to sell | does anybody want X
    what is in short supply nearby | best thing to offer this time of year | what moves fast in this neighborhood
    should i bother listing my X | what do folks need around town | any gaps in the local market
    would people buy X | what else could i offer | what would bring in the most money | who wants X nearby
    what should i sell next | is anyone else selling X | what are people requesting | what is trending around me
    which goods do neighbors request most | what items are in the wanted ads | what do shoppers here need more of
    what would fly off the shelf | what is worth my time to make | which things are hard to find around here
    would locals go for X | would neighbors be into X`),
  expiring: lines(`
    what expires soon | which listings are about to expire | is anything expiring | do i need to renew anything
    when does my X listing expire | how long until the X expires | what is ending this week | show my expiring listings
    which posts are running out of time | what needs renewing | any of my ads about to lapse | has anything expired
    how many days are left on my X post | what is about to drop off the site | should i renew the X
    which ones time out in the next few days | are any listings close to their end date | anything due for renewal
    when do my listings come down | will any of my posts disappear soon | how much longer is the X up for
    did i renew the X | what is going stale | expiration dates
    when does the X listing run out | which of my things end soon | when is the X post up | what is on its last days
    am i about to lose any listings | is the X close to expiring | what is timing out | deadlines on my posts
    any listings near the end | are any posts almost over | what is nearly out of days | any old listings about to close
    which ads will be taken down first | what comes off the site next`),
  pricing: lines(`
    what should i charge for X | how much should i ask for my X | what do X go for around here | what are X worth
    is $5 too much for X | what is a fair price for X | going rate for X | how should i price my X
    am i charging enough for the X | what do others charge for X | should i lower the price of my X
    how much can i get for a dozen X | suggest a price for X | are my X too expensive | what should i charge
    would $5 be reasonable for a jar of X | how much do X sell for | help me price these X | price check on X
    should i raise the X to $5 | are my X too cheap | what would people pay for X | average local price of X per pound
    what are the neighbors asking for X | am i overcharging | is my X price competitive | not sure what to ask for X
    how much for X | what do i list X at | good price for a loaf of X | what is the market rate on X | should the X cost more
    is $5 a rip off for X | what do X fetch these days | could i get more for my X
    what are X selling for | typical cost of X | is my X underpriced | is my X overpriced | what can i ask for a X
    what is X going for at the market | how many dollars is a X worth | what do buyers pay for X | is $5 about right for X`),
  sales: lines(`
    how were my sales | how much did i make this month | how did sales go last month | what did i earn in may
    show my sales summary | am i making a profit | how is business | what are my expenses this month
    how much have i sold this year | total revenue so far | what is my net income | did i make any money
    how am i doing this week | how much did i spend | give me my numbers for june | did i break even
    what did i bring in yesterday | earnings report | how much money came in today | was this month better than last
    am i in the red | what were my costs last year | what is my bottom line | how much cash have i pulled in
    sales recap | what did i clear after expenses | how much have i spent on seed and soil | what is my take so far
    how did i do in march | was last week any good | what do my books look like | how many sales did i have
    am i ahead or behind this month | income versus spending | did i lose money in april | how much did the X bring in
    how are things selling for me | how has my market been doing | what is my profit | how good was my month`),
  planting: lines(`
    what should i plant | what can i plant now | when should i plant X | what should i grow this month
    when is my last frost | is it too late to sow X | what seeds should i start indoors | open the garden planner
    when can the X go in the ground | what grows well here in fall | planting calendar for my zip | when is the first freeze
    can i put X outside yet | what goes in the garden in april | when do i harvest X | is it time to transplant X
    what should i put in my raised beds | best time to start X from seed | what crops do well in my zone
    is it too early for X | what is there to do in the garden | when will X be ready to pick | what to sow for spring
    is it safe to set out my X seedlings | can i grow X where i live | anything i can get in the dirt right now
    too late to put in X | too early for X outside | is it X planting time | what should i be starting from seed
    when is frost over here | what do i grow over winter | which vegetables go in next month | good time to seed X
    am i too late for X this year | did i miss the window for X | is there still time for X | what month do X go in`),
  status: lines(`
    are my X sold out | is the X listing still active | how many X do i have left | what am i selling right now
    show my listings | what is the price on my X | did the X sell out | what do i have listed | which items are sold out
    is my X still up | what did i price the X at | did you mark the X sold out | are the X back in stock
    what is the status of my X | check my inventory | is the X approved yet | how many listings do i have
    do i still have X in stock | what am i currently charging for X | is anything out of stock | should i mark the X sold out
    do i need to restock anything | have i run out of X | what happens if i mark the X sold out | can people see my X
    what is live in my market | what is in my shop | how much X is left | what have i got for sale | is the X showing as sold
    list my stuff | show everything i have posted
    what is my X priced at | how much is my X listed for`),
  leave: lines(`
    do not mark the X sold out | the X are not sold out | do not renew the X | leave the X alone | never mind
    no need to restock the X | do not change the price | keep the X price as it is | i still have plenty of X
    not yet | cancel that | the X are almost gone | i might raise the X to $5 later | i will have more X next week
    hold off on the X | let the X listing expire | forget it | i do not want to lower the X | no | X are running low
    i already renewed the X | maybe i will restock tomorrow | the X are selling fast | only a few X left | wait
    keep the X at $5 | the X stay at $5 | the X are still available | we have lots of X | the X price is fine
    i am down to my last 5 X | the X are going quickly | X are not back yet | leave everything as it is`),
  help: lines(`
    help | what can you do | hi | hello there | hey | how does this work | who are you | good morning
    what can i ask you | what are you for | i am new here | how do i use this assistant | how do i mark something sold out
    what kinds of things do you know | show me what you can help with`),
  thanks: lines(
    `thanks | thank you so much | great | perfect , cheers | ok cool | awesome , that helps | bye | got it`,
  ),
  other: lines(`
    delete my X listing | remove the X | change the title of my X | add a photo to the X | edit the X description
    post a new listing for X | message the buyer | i sold 5 X for $5 | record a $5 expense | i paid $5 for X
    the store has X for $5 | my neighbor sells X at $5 | where can i buy X | i want to order 5 X | give me a recipe for X
    what is the weather tomorrow | tell me a joke | who won the game | change my password | delete my account
    how do i store X | why are my X leaves turning yellow | the X taste great | do i need a permit to sell X
    change my pickup hours | set my delivery fee to $5 | block this person | what time is it | write me a poem
    what is the capital of france | renew my driver license | the X have bugs on them | make the X free | book me a flight
    someone offered $5 for the X | rename the X | how do i get paid | the X look beautiful this year | i sold 5 X
    the X are ripe | the X is done baking | the X are huge | i love X | i ate the X for dinner | the deer got into the X
    the X have gone bad | i picked X today | a customer loved the X | X | the X are in the fridge | i am making X | i watered the X
    hide the X | move the X to another category | i bought more X | the X are done
    my order of X never came | what is 5 plus 5 | i got $5 for the X | the X sold for $5`),
};

export type Intent = keyof typeof EXAMPLES;
export const INTENTS = Object.keys(EXAMPLES) as Intent[];

export const CHANGE_KINDS = ['sold_out', 'restock', 'renew', 'set_price'] as const satisfies Intent[];
export type ChangeKind = (typeof CHANGE_KINDS)[number];
export const isChangeKind = (intent: Intent): intent is ChangeKind =>
  CHANGE_KINDS.some((kind) => kind === intent);
