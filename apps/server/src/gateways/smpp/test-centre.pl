# A message centre on Net::SMPP, which shares no code with our client. It prints its port, then each
# bind and each text that it has put together from its parts.
use strict;
use warnings;
use Encode qw(decode);
use Net::SMPP;

binmode STDOUT, ':encoding(UTF-8)';
$| = 1;
alarm 120;

my $listener = Net::SMPP->new_listen('127.0.0.1', port => 0, smpp_version => 0x34, timeout => 120) or die $!;
print $listener->sockport, "\n";
my $client = $listener->accept or die $!;

my %pieces;
while (my $pdu = $client->read_pdu) {
    my ($command, $seq) = @{$pdu}{qw(cmd seq)};
    if ($command == Net::SMPP::CMD_bind_transceiver) {
        print "bound @{$pdu}{qw(system_id password interface_version)}\n";
        $client->bind_transceiver_resp(seq => $seq, system_id => 'perl');
    }
    elsif ($command == Net::SMPP::CMD_submit_sm) {
        die 'Expected a UCS-2 part' unless $pdu->{data_coding} == 8 && $pdu->{esm_class} & 0x40;
        my ($reference, $total, $position, $words) = unpack 'x3 C C C a*', $pdu->{short_message};
        $pieces{$reference}[ $position - 1 ] = decode('UTF-16BE', $words, Encode::FB_CROAK);
        print "@{$pdu}{qw(destination_addr validity_period)} ", @{ $pieces{$reference} }, "\n"
          if $position == $total;
        $client->submit_sm_resp(seq => $seq, message_id => "part$position");
        $client->deliver_sm(
            async            => 1,
            esm_class        => 4,
            source_addr      => $pdu->{destination_addr},
            destination_addr => $pdu->{source_addr},
            short_message    => "id:part$position stat:DELIVRD",
        );
    }
    elsif ($command == Net::SMPP::CMD_unbind) {
        $client->unbind_resp(seq => $seq);
        last;
    }
}
