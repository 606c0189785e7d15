takeaway: Colonial rule depended on local cooperation, and it ended in India and Ghana when mass movements withdrew that cooperation and a weakened Britain could not afford to compel it.
keywords: [decolonisation, independence, India, Ghana, Gandhi, Nkrumah, partition, British Empire, Salt March, Pakistan]
steps:
  thin:
    title: A very thin layer
    text: In the 1930s Britain ruled some 350 million people in India, through a top civil service of about 1,200 and some 60,000 British troops. Nearly everyone who collected a tax, drove a train or made an arrest was Indian. Mohandas Gandhi drew the conclusion. The empire would last only while Indians kept it running.
    figure:
      alt: A small British government rests on a platform held up by Indian taxpayers, clerks, police and soldiers.
      drawing:
        height: 184
        let: { supports: [Taxpayers, Clerks, Police, Soldiers] }
        svg: |
          <icon name=crown x=160 y=22 size=36/>
          <rect x=14 y=42 w=292 h=24 rx=4 fill=red-mid/><text x=160 y=54 fill=black bold>British rule</text>
          <repeat n=12><g transform="translate({27+(i%3)*21+floor(i/3)*75} 0)"><circle cx=0 cy=88 r=5.5 fill=teal-mid/><path d="M0 100V122" stroke=teal-mid sw=10/><path d="M-4 100L-9 86L-7 68M4 100L9 86L7 68M-3 124L-5 152M3 124L5 152" fill=none stroke=teal-mid sw=3.5/></g></repeat>
          <repeat n=4><text x={48+i*75} y=170 bold>{supports[i]}</text></repeat>
  per-soldier:
    estimate: India under British rule had about 350 million people and 60,000 British soldiers. How many people was that for each soldier?
    answer: 5830
    unit: people
    hint: Cancel the thousands, then divide.
    why: 350,000,000 ÷ 60,000 is about 5,800. Such a force could crush a rising in one district, but could not make a subcontinent go to work.
  salt:
    text: In 1930 Gandhi walked some 385 km to the sea and picked up a lump of salt, breaking the government's monopoly. Everyone used salt, and anyone near a coast could copy him. Over 60,000 people were jailed. Reports of police clubbing unresisting marchers went round the world.
  dilemma:
    tap: Why was peaceful, open breaking of the salt law so hard for the British to answer?
    answer: Ignoring it looked weak, and crushing it looked tyrannical
    wrong:
      The salt tax provided most of the government's total income: It provided a small share. Salt was chosen because it touched everyone.
      The law gave the police no power to arrest the marchers: They arrested tens of thousands.
      The protesters were better armed than the police: They carried no weapons, on purpose.
    hint: Work through both of the government's options.
    why: Either choice cost authority. An armed revolt would have been easier, since force would then have seemed justified to the Indians and Britons whose support mattered.
  war:
    text: Protest alone did not end British rule. The Second World War left Britain nearly bankrupt, and in debt to India itself. In 1946 Indian sailors mutinied. Britain left hastily in 1947, partitioning the country into India and Pakistan, as the Muslim League demanded. Some 15 million people fled, and perhaps a million were killed.
  supports:
    match: Match each development to the support of empire that it removed.
    answer:
      Indian sailors mutiny: Reliable armed forces
      Britain ends the war deep in debt: Money to pay for repression
      Peaceful marchers are beaten in front of reporters: The claim to rule for India's good
      Village officials resign in protest: Day-to-day administration
    hint: An empire needs force, funds, a justification and staff.
    why: Historians weigh these differently. Nationalists raised the cost of staying, while the war cut Britain's ability to pay it.
  ghana:
    text: In West Africa's Gold Coast, officials expected to stay for generations. Then in 1948 police shot protesting war veterans, and riots spread. **Kwame Nkrumah**, who had studied Gandhi, organised strikes and boycotts, and was jailed. In 1951 the British held an election. Who won?
    reveal: "**Nkrumah**, from his cell. The governor released him to lead the government."
  example-spreads:
    timeline: Order these links between two independence movements.
    answer:
      Gandhi's Salt March shows the method: 1930
      India's independence shows that it can succeed: 1947
      Nkrumah is jailed for using it: 1950
      He leaves prison to take office: 1951
      The Gold Coast becomes independent Ghana: 1957
    hint: An example has to exist before it can be followed.
    why: Each success changed what both sides expected next. Britain came to prefer handing power to a popular leader over fighting one.
  wave:
    text: Three years after Ghana, seventeen African countries became independent in a single year. But the handover was not peaceful everywhere. Where many Europeans had settled and owned the best land, as in Algeria, Kenya and Rhodesia, they resisted majority rule, and independence came only after war.
    figure:
      alt: United Nations membership grows from 51 states in 1945 to 76 in 1955, 117 in 1965 and 144 in 1975.
      bar:
        title: Members of the United Nations
        bars: [["1945", 51], ["1955", 76], ["1965", 117], ["1975", 144]]
  settlers:
    sort: Order these colonies by how violent you would expect the road to independence to have been.
    answer: ["Gold Coast: almost no European settlers", "Kenya: about 60,000 settlers", "Algeria: about a million settlers"]
    ends: [Least violent, Most violent]
    hint: Traders can do business with a new government. Who stands to lose land and power?
    why: Ghana's transition cost few lives. Tens of thousands died in Kenya's Mau Mau war and its repression, and hundreds of thousands in Algeria.
