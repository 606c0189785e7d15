takeaway: DNS turns a name into an address by asking a chain of servers, from the right-hand end of the name, and remembers the answer for a set time.
keywords: [DNS, domain name, website address, resolver, cache, root server, URL, site not found]
steps:
  names:
    title: Routers cannot read
    icon: globe-with-meridians
    text: You type a name, such as `maps.example.org`, but routers understand only numerical addresses. There are hundreds of millions of registered names, and they change all day. Who keeps the complete list?
    reveal: "**Nobody.** In the **Domain Name System**, or DNS, each server knows its own small part, and whom to ask about the parts below it."
  ask-around:
    text: Your phone hands the question to a helper called a **resolver**, which reads the name from **right to left**. A root server knows who runs `org`. The `org` server knows who runs `example.org`. Only that last server knows the address. Step through the conversation.
    figure:
      alt: A resolver asks the root server and is sent to org. It asks org and is sent to example.org. That server gives the address 192.0.2.44, which the resolver passes to the phone.
      caption: An example name and address.
      drawing:
        height: 220
        sliders:
          stage: { label: Step, stages: [Ask the root, Ask org, Ask example.org, Reply], value: 0 }
        let: { names: [root, org, example.org], replies: ['“Ask the org server.”', '“Ask the example.org server.”', '“It is at 192.0.2.44.”', '“Go to 192.0.2.44.”'] }
        svg: |
          <icon name=mobile-phone x=22 y=88 size=40/>
          <rect x=82 y=66 w=38 h=44 rx=5 fill=purple-mid/><path d="M90 77h22M90 88h22M90 99h22" stroke=black opacity=0.4 sw=3/><text x=98 y=124 bold>Resolver</text>
          <repeat n=3>
            <rect x=194 y={8+i*58} w=34 h=44 rx=5 fill="{i == stage ? 'teal-mid' : 'grey-mid'}"/><path d="M201 {19+i*58}h20m-20 11h20m-20 11h20" stroke=black opacity=0.4 sw=3/>
            <text x=234 y={30+i*58} anchor=start>{names[i]}</text>
          </repeat>
          <arrow from=126,{76+stage*12} to=188,{34+stage*54} both color=teal sw=2.5 if="stage < 3"/>
          <arrow from=78,88 to=40,88 color=teal sw=2.5 if="stage == 3"/>
          <box x=160 y=197 w=250 color=teal>{replies[stage]}</box>
  lookup-order:
    timeline: A resolver with an empty memory looks up `library.school.ke`. Order the events.
    answer:
      The phone asks the resolver: 0 ms
      A root server points to the servers for ke: 30 ms
      A ke server points to the servers for school.ke: 70 ms
      The school's server gives the address: 110 ms
      The phone sends its first packet to the library site: 120 ms
    hint: Each answer tells the resolver whom to ask next.
    why: The name is followed from its right-hand end. Until the address comes back, the phone has nowhere to send its request for the page. The times are only an example.
  cache:
    text: Doing all that for every visit would be slow. So the resolver keeps what it learns in a **cache**, including who runs each part of the name. Next time it starts as far down the chain as it can.
  questions-needed:
    sort: A resolver has just looked up `maps.example.org`, and nothing else. Order these names by how many servers it must now ask.
    answer: [maps.example.org, mail.example.org, maps.museum.org, maps.example.nz]
    ends: [Fewest, Most]
    hint: How much of each name, counted from the right, has it met before?
    why: The first is cached. The second needs only the example.org server. The third starts at org and takes two questions. The last shares nothing at its right-hand end, so it starts from the root.
  stale:
    text: Caches go out of date. So the name's owner gives each answer a **lifetime**, after which it must be fetched again. Here a resolver fetches an address at minute 0, and the site moves at minute 25. Until its copy expires, the resolver sends visitors to the old address.
    figure:
      alt: Two timelines over 90 minutes. The site changes from its old address to its new one at minute 25. The resolver refreshes once per lifetime, set by a slider, and its answer is wrong from minute 25 until the next refresh.
      caption: Each dot is a fresh lookup by a busy resolver.
      drawing:
        height: 164
        sliders:
          lifetime: { label: Lifetime, min: 10, max: 90, step: 10, value: 60, unit: min }
        let: { refreshTime: ceil(25/lifetime)*lifetime }
        readouts: { Wrong for: '{refreshTime - 25} min', Lookups a day: '{round(1440/lifetime)}' }
        svg: |
          <text x=20 y=12 anchor=start bold>Where the site is</text>
          <rect x=20 y=24 w=75 h=26 fill=blue-mid/><rect x=95 y=24 w=195 h=26 fill=teal-mid/><text x=57 y=37 color=black>old</text><text x=192 y=37 color=black>new</text>
          <text x=20 y=72 anchor=start bold>What the resolver says</text>
          <path d="M20 126H290" color=muted sw=1/><repeat n=4><text x={22+i*89} y=146 color=muted size=12>{i*30} min</text></repeat>
          <rect x=20 y=84 w=75 h=26 fill=blue-mid/><rect x=95 y=84 w=195 h=26 fill=teal-mid/><text x=57 y=97 color=black>old</text>
          <rect x=95 y=84 w={(refreshTime-25)*3} h=26 fill=red-mid/><text x={95+(refreshTime-25)*1.5} y=97 color=black if="refreshTime > 35">stale</text>
          <repeat n=10><circle cx={20+i*lifetime*3} cy=126 r=5 fill=purple-mid if="i*lifetime <= 90"/></repeat>
  stale-minutes:
    estimate: A busy resolver fetches an address at minute 0, and again whenever its 20-minute lifetime ends. The site moves at minute 25. For how long are visitors misdirected?
    figure: stale
    answer: 15
    unit: min
    tolerance: 0
    hint: List the times of the refreshes, and find the first one after the move.
    why: The copy fetched at minute 20 lasts until minute 40. Shorter lifetimes spread news faster, at the cost of more lookups.
  planned-move:
    tap: Your site's DNS answer has a lifetime of one day. You will move to a new address on Friday, and want visitors to follow within minutes. What should you do?
    answer: Shorten the lifetime on Wednesday
    wrong:
      Shorten the lifetime as you move: Resolvers holding the day-long answer will not ask again, so they will not hear about it.
      Lengthen the lifetime on Wednesday: That would make the old address linger for even longer.
      Tell the root servers on Friday: They do not hold your address, and they cannot empty other people's caches.
    hint: A resolver learns of a new lifetime only when its old copy runs out.
    why: By Friday every day-long copy has expired and been replaced by a short-lived one, so the move spreads quickly.
