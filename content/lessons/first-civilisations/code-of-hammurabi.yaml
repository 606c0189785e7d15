takeaway: Hammurabi's laws promised justice but priced each injury by the victim's rank, so they show us how unequal Babylon was.
keywords: [Hammurabi, Babylon, law, eye for an eye, justice, punishment, slavery, Mesopotamia, rank]
steps:
  stone:
    title: Justice, carved in stone
    text: In a village, everyone knows who wronged whom. A kingdom of strangers needs rules. Around 1750 BCE, King Hammurabi of Babylon, in today's Iraq, had about 280 of them carved on this pillar. His aim, it says, was "that the strong should not wrong the weak".
    figure:
      alt: A black stone pillar 2.25 m tall. At the top, Hammurabi stands with a hand raised before the seated sun god, who holds out a rod and ring. Bands of writing cover the rest.
      caption: Older lists of laws exist, but none so complete.
      drawing:
        height: 310
        svg: |
          <path d="M104 302L113 58Q114 8 160 8Q206 8 207 58L216 302Z" fill=#30343B stroke=muted sw=1.5/>
          <g fill=#B4BBC6>
            <path d="M124 102L126 62Q127 54 134 54Q141 54 142 62L144 102Z"/>
            <circle cx=134 cy=46 r=5.5/><path d="M135 49h5l-1 10h-4Z"/>
            <path d="M127 42v-3h1a6 6 0 0 1 12 0h1v3Z"/>
            <path d="M167 97V80Q167 75 176 75L178 60Q179 54 185 54Q192 54 193 61V83H179V97Z"/>
            <circle cx=184 cy=46 r=5.5/><path d="M178 49h5v11h-4Z"/>
            <path d="M176 42l3 -3l-2 -1l4 -3l-1 -1l4 -6l4 6l-1 1l4 3l-2 1l3 3Z"/>
            <rect x=160 y=98 w=42 h=4/>
          </g>
          <g fill=none stroke=#B4BBC6>
            <path d="M138 60L147 64L146 50M181 61L173 69L165 65" sw=3.5/>
            <path d="M161 54L164 74M190 53l4 -8M192 55l7 -6M177 55l-5 -7M176 58l-7 -4" sw=1.4/>
            <circle cx=160 cy=63 r=3.6 sw=1.3/>
            <path d="M182 86h17v11h-17ZM187 86v11M193 86v11M113 104H207" sw=1.4/>
          </g>
          <path d="M129 66Q136 76 131 100M168 84h10M168 90h10" fill=none stroke=#30343B sw=1/>
          <repeat n=13 as=row>
            <path d="M{114-row*0.52} {122+row*14}H{206+row*0.52}" fill=none stroke=#B4BBC6 sw=0.6 opacity=0.6/>
            <repeat n=11><path d="M-2 -4h4l-1.5 3v6h-1v-6Z" transform="translate({160+(i-5)*(8.2+row*0.1)} {114.5+row*14}) rotate({(i*i+row*5+i*row)%7 > 3 ? -90 : 0})" fill=#B4BBC6/></repeat>
          </repeat>
          <label x=48 y=66 to=127,74>Hammurabi</label>
          <label x=268 y=62 to=192,68 w=90>Shamash, god of the sun and of justice</label>
          <label x=268 y=190 to=204,190 w=90>The laws, in wedge-shaped writing</label>
          <g opacity=0.55>
            <circle cx=50 cy=100 r=13 fill=grey-mid/>
            <path d="M34 120h32l-2 82h-28Z" fill=grey-mid/>
            <path d="M43 198L41 295M57 198L59 295" fill=none stroke=grey-mid sw=14/>
            <path d="M34 125L25 198M66 125L75 198" fill=none stroke=grey-mid sw=10/>
          </g>
          <line x1=8 y1=303 x2=312 y2=303 color=muted sw=1.5/>
          <text x=266 y=288 color=muted>2.25 m tall</text>
  whose-eye:
    text: "Its best-known rule is an eye for an eye: if a man of the top rank blinds another, he is blinded in turn. But read on. The next lines keep the same attacker and the same injury, and change only the victim."
    figure:
      alt: Scales weigh a lost eye against its penalty. For a victim of the top rank, it is the attacker's own eye. For a commoner, it is 60 shekels of silver. For a slave, it is half the slave's price.
      caption: Laws 196, 198 and 199. A shekel was about 8 g of silver, and a slave often cost about 20.
      drawing:
        height: 204
        sliders:
          rank: { label: Victim, stages: [Top rank, Commoner, Slave], value: 0 }
        let:
          victims: [An equal’s eye, A commoner’s eye, A slave’s eye]
          penalties: [The attacker’s own eye, 60 shekels of silver, "Half his price, paid to his owner"]
          pieces: [0, 60, 10]
        svg: |
          <defs>
            <g id=eye>
              <path d="M-27 0Q0 -26 27 0Q0 24 -27 0Z" fill=white stroke=grey sw=1.5/>
              <circle r=10 fill=brown-mid/><circle r=5 fill=black/><circle cx=3 cy=-4 r=2 fill=white/>
            </g>
            <g id=pan>
              <path d="M-50 106L0 0L50 106" fill=none stroke=muted sw=1.2/>
              <path d="M-54 106H54Q40 124 0 124Q-40 124 -54 106Z" fill=orange-mid stroke=orange sw=1.5/>
            </g>
          </defs>
          <path d="M156 22h8V146l16 10h-40l16 -10Z" fill=brown-mid/>
          <use href=#pan x=72 y=28/><use href=#pan x=248 y=28/>
          <rect x=64 y=22 w=192 h=7 rx=3.5 fill=brown/>
          <circle cx=160 cy=25 r=8 fill=orange-mid stroke=brown/>
          <use href=#eye x=72 y=119/>
          <use if="rank == 0" href=#eye x=248 y=119/>
          <repeat n=60><rect if="i < pieces[rank]" x={223+i%5*10} y={129-floor(i/5)*4} w=9.5 h=4 rx=2 fill=#D5DAE1 stroke=black stroke-opacity=0.5 sw=0.8/></repeat>
          <text x=72 y=178 w=130 bold>{victims[rank]}</text>
          <text x=248 y=178 w=124 bold color=orange>{penalties[rank]}</text>
  a-tooth:
    tap: Under Hammurabi's laws, a man of the top rank lost an eye for blinding his equal, but paid 60 shekels for blinding a commoner. He lost a tooth for knocking out an equal's tooth. Predict his penalty for a commoner's tooth.
    answer: He pays 20 shekels of silver
    wrong:
      He loses one of his own teeth: Like for like applied between men of the top rank. Harm to someone lower was settled in silver.
      He pays 120 shekels of silver: That would make a tooth worth twice as much as an eye.
      He is not punished at all: Commoners counted for less, but the laws did protect them.
    hint: The victim's rank sets the kind of penalty, and the injury sets its size.
    why: A lower-ranking victim means silver, and a tooth is a smaller loss than an eye. Law 201 sets the price at 20 shekels.
  years-of-work:
    estimate: Hammurabi's fine for blinding a commoner was 60 shekels of silver. His laws put a labourer's wage at about one shekel a month. How many years of such wages was the fine?
    answer: 5
    unit: years
    hint: Find the months first.
    why: 60 shekels is 60 months of wages, or 5 years. The law was unequal, but a commoner's eye was far from cheap.
  surgeon:
    text: Rank cut both ways. The laws also fix a surgeon's fee for saving an eye. The operation is the same for every patient, but the price is not. The person whose body counted for most had the most to pay.
    figure:
      alt: A surgeon's fee was 10 shekels for a man of the top rank, 5 for a commoner and 2 for a slave.
      caption: Laws 215 to 217. A slave's fee was paid by the owner.
      bar:
        title: Fee for one operation (shekels)
        bars: [[Top rank, 10], [Commoner, 5], [Slave, 2]]
  between-the-lines:
    title: Reading between the lines
    text: A sign saying "No skating" tells you that people skate there. Laws give things away in the same manner. One of Hammurabi's punishes a barber who shaves off a slave's special lock of hair without the owner's consent. What does that reveal?
    reveal: That slaves **tried to escape**, and sometimes found help.
  laws-as-clues:
    match: Match each of Hammurabi's laws to what it gives away about life in Babylon.
    answer:
      Whoever neglects his canal bank repays his neighbours: Farms depended on shared waterworks
      No interest is due in a year when the crop fails: Farmers were often in debt
      A builder dies if his work falls and kills the owner: People hired others to make their homes
      A merchant's agent must get a sealed receipt: Business relied on written records
    hint: Ask what must have been going on for anyone to need each rule.
    why: Rules answer real situations. Nobody writes about canal banks, interest, builders or receipts unless people are already watering fields, borrowing, hiring and keeping records.
  was-it-used:
    text: Did judges follow the stone? Thousands of contracts and court records survive from that age, and they almost never mention it. Many historians therefore read it less as a working rulebook than as a king's display of how just he was. A law shows what **should** happen, which is not always what did.
    icon: balance-scale
  best-evidence:
    gap: To find out how Babylonians who injured someone were really punished, the best evidence would be ___.
    answer: records of trials
    wrong: [the king's list of laws, hymns praising the king, school copies of the laws]
    hint: Which was written after a real quarrel, about real people?
    why: A trial record says what a judge decided in an actual case. Laws, and copies of them, say what ought to happen, and hymns say what a king liked to hear.
