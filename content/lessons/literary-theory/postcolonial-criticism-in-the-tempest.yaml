takeaway: Postcolonial criticism examines how a text justifies rule over other peoples, and rereads it from the position of those who are ruled.
keywords: [postcolonial, The Tempest, Caliban, Prospero, colonialism, empire, Edward Said, Aimé Césaire, othering, writing back]
steps:
  claim:
    title: The monster has a case
    icon: desert-island
    text: |-
      In Shakespeare's *The Tempest*, of about 1611, the exiled Duke Prospero rules an island by magic. For centuries most critics saw a wise artist, plagued by a brutish slave. But the slave, Caliban, says:

      *This island's mine, by Sycorax my mother,*
      *Which thou tak'st from me.*
  histories:
    text: Edward Said proposed reading **contrapuntally**, hearing the ruler's account together with the one that it drowns out. The play supplies both. Caliban says that he welcomed the castaways and showed them the fresh springs. Prospero says that he was kind until Caliban tried to rape his daughter, which Caliban does not deny.
    figure:
      alt: An island changes hands. First it is all Caliban's. Then Prospero lands and they share it. Finally it is all Prospero's, and Caliban is confined to a rock.
      drawing:
        height: 236
        sliders:
          period: { label: Begin the story, stages: [Before the landing, At the landing, Twelve years on], value: 2 }
        let: { stories: ['A man is his own king, until strangers come.', 'A host shares his home, and ends up a slave.', 'A master struggles with a dangerous servant.'], fills: ['#E9A15B', '#E9A15B', '#B49BE0'] }
        svg: |
          <rect w=320 h=186 rx=10 fill=#BFDDF0/><path d="M44 96 Q30 48 92 38 Q130 8 186 28 Q262 22 272 74 Q304 120 246 146 Q200 176 146 156 Q60 168 44 96Z" fill={fills[period]} stroke=#F6E9C4 sw=6/><icon name=deciduous-tree x=118 y=54 size=30/><icon name=mountain x=190 y=52 size=38/><icon name=droplet x=160 y=134 size=22/><g if="period == 1"><circle cx=88 cy=106 r=35 fill=#B49BE0/><text x=88 y=106 bold color=black>Prospero</text><icon name=sailboat x=28 y=146 size=32/></g><text x=170 y=94 bold size=16 color=black>{period == 2 ? 'Prospero' : 'Caliban'}</text><g if="period == 2"><circle cx=242 cy=112 r=17 fill=#E9A15B/><icon name=rock x=242 y=111 size=22/><text x=226 y=138 size=12 bold color=black>Caliban</text></g><box x=160 y=212 w=312 color=grey>{stories[period]}</box>
  starting-point:
    tap: Try beginning the story at each point. Shakespeare opens twelve years after the landing. What does that choice do?
    figure: histories
    answer: It makes Prospero's rule the normal state of things
    wrong:
      It shows the audience how the island was taken: That is over before the play starts, and we hear it only as a quarrel.
      It proves that Caliban's account of the past is false: Leaving events off stage neither proves nor disproves them.
    hint: In each version, who seems to be disturbing the peace?
    why: Start late, and Caliban's revolt is treachery. Start early, and it is an attempt to recover a stolen realm, just like Prospero's own.
  othering:
    text: |-
      Prospero calls Caliban "a born devil, on whose nature / Nurture can never stick". Defining a people as your own fixed opposite is called **othering**. But he also admits why he cannot do without him:

      *He does make our fire,*
      *Fetch in our wood, and serves in offices*
      *That profit us.*
  contradictions:
    match: Colonial discourse tends to undercut itself. Match each claim about Caliban to the evidence against it.
    answer:
      He is useless: The household depends on his labour
      He is ignorant: He knew where to find water and fertile land
      He can learn nothing: He speaks a second language in superb verse
    hint: Find the fact that each insult has to overlook.
    why: The ruler needs the native to be capable enough to serve, and too incapable to be free.
  language:
    text: |-
      Prospero's daughter Miranda says that before she taught him, Caliban would only "gabble like / A thing most brutish". He answers:

      *You taught me language, and my profit on't*
      *Is, I know how to curse.*

      Many writers schooled in an empire's language have recognised themselves here. The imposed tongue is also the weapon to hand.
  gabble:
    gap: A settler reports that the islanders "had no language, only gabble". A postcolonial critic notes that this turns the settler's own ___ into a fact about them.
    answer: incomprehension
    wrong: [eloquence, generosity, homesickness]
    hint: How does any unknown language sound?
    why: '"I cannot understand them" becomes "they have no meaning". Teaching can then be counted as a gift, where it might have been an exchange.'
  writing-back:
    text: The island lies in the Mediterranean, yet Shakespeare almost certainly drew on reports of a Virginia-bound ship wrecked on Bermuda in 1609. In the twentieth century the Caribbean **wrote back**. In Aimé Césaire's version of 1969, Caliban is a Black slave who rejects the name that his master gave him.
    figure:
      alt: A map of the Atlantic. The play's voyage runs from Tunis to Naples. The voyage of 1609 runs from England to Bermuda. Césaire's Martinique is in the Caribbean.
      map:
        region: 5N 82W to 58N 26E
        places: |
          England: 50.4N 4.1W
          Bermuda: 32.3N 64.8W @blue
          Martinique: 14.6N 61W @orange
          Tunis: 36.8N 10.2E @purple
          Naples: 40.8N 14.3E @purple
        routes: |
          England -> 34N 24W -> 29N 45W -> Bermuda: The wreck of 1609 @blue
          Tunis -- Naples: The play's voyage @purple
  voice:
    sort: Order these imagined novels about a plantation by how far the colonised speak for themselves.
    answer: [The estate is mentioned only as a source of income, Its workers appear as a silent crowd, A kindly visitor tells us what the workers feel, A worker narrates and sizes up the visitor]
    ends: [Least, Most]
    hint: Being seen, being spoken for and speaking are different things.
    why: Even sympathy can keep the right to describe in the same hands. Writing back reverses who looks and who is looked at.
  anachronism:
    tap: Someone objects that England had barely any empire in 1611, so a colonial reading is anachronistic. Which reply meets that objection directly?
    answer: The play draws on colonists' reports
    wrong:
      Many modern audiences feel sympathy for Caliban: That concerns today's reception, which the objector can accept.
      Colonialism went on to do enormous harm: True, but it does not connect the play with it.
    hint: The objection is about the play's own time.
    why: Evidence from 1611 answers a doubt about 1611. The reading still has limits. The spirit Ariel was there before Caliban was born, and Miranda has her own grievance.
